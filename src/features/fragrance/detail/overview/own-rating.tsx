import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { rateScent } from '@/store/fragrances/scent-commands';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { FieldError } from '@/ui/controls/labelled';
import { StarChoices } from '@/ui/controls/stars';
import { Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { usePending } from '@/ui/use-pending';

const LABEL = 'Your rating';

/** A press gives the whole star, another its half, and a third no rating. */
function afterPress(star: number, rating: number): number {
  if (rating === star) return star - 0.5;
  return rating === star - 0.5 ? 0 : star;
}

export function OwnRating({ fragrance }: { fragrance: FragranceSummary }): ReactElement {
  const format = useFormat();
  const { run, failure } = useCommands();
  // Shown at once, so that a quick second press goes on from it.
  const [chosen, whileSaving] = usePending<number>();
  const rating = chosen ?? fragrance.rating ?? 0;
  const words = rating ? `${format.number(rating)} of 5` : 'Not rated';

  function rate(next: number): void {
    if (next !== rating) void whileSaving(next, run(rateScent, fragrance.id, next || null));
  }

  const step = (by: 1 | -1): void => rate(Math.min(5, Math.max(0, rating + by / 2)));
  return (
    <View>
      <Row spread style={styles.line}>
        <View aria-hidden style={styles.words}>
          <Text preset="meta">{LABEL}</Text>
          <Text preset="amount" tone={rating ? 'ink' : 'secondary'} testID="own-rating">
            {words}
          </Text>
        </View>
        <StarChoices
          label={LABEL}
          rating={rating}
          spoken={rating ? `${words} stars` : words}
          nameOf={(stars) => format.count(stars, 'star')}
          onPress={(star) => rate(afterPress(star, rating))}
          onStep={step}
        />
      </Row>
      <FieldError message={failure?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0, columnGap: 0 },
  words: { gap: 2 },
});
