import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { rateScent } from '@/store/fragrances/scent-commands';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { adjustable } from '@/ui/controls/keys';
import { FieldError } from '@/ui/controls/labelled';
import { Stars } from '@/ui/controls/stars';
import { Touchable } from '@/ui/controls/touchable';
import { Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { radius, size } from '@/ui/theme/tokens';

const LABEL = 'Your rating';
const STARS = [1, 2, 3, 4, 5];
const STAR_SIZE = 26;

/** A press gives the whole star, another its half, and a third no rating. */
function afterPress(star: number, rating: number): number {
  if (rating === star) return star - 0.5;
  return rating === star - 0.5 ? 0 : star;
}

export function OwnRating({ fragrance }: { fragrance: FragranceSummary }): ReactElement {
  const format = useFormat();
  const { run, failure } = useCommands();
  // Shown at once, so that a quick second press goes on from it.
  const [saving, setSaving] = useState<{ rating: number }>();
  const rating = saving?.rating ?? fragrance.rating ?? 0;
  const words = rating ? `${format.number(rating)} of 5` : 'Not rated';

  async function rate(next: number): Promise<void> {
    if (next === rating) return;
    const attempt = { rating: next };
    setSaving(attempt);
    await run(rateScent, fragrance.id, next || null);
    setSaving((latest) => (latest === attempt ? undefined : latest));
  }

  const step = (by: 1 | -1): void => void rate(Math.min(5, Math.max(0, rating + by / 2)));
  return (
    <View>
      <Row spread style={styles.line}>
        <View aria-hidden style={styles.words}>
          <Text preset="meta">{LABEL}</Text>
          <Text preset="amount" tone={rating ? 'ink' : 'secondary'} testID="own-rating">
            {words}
          </Text>
        </View>
        <View
          {...(Platform.OS === 'web' && { role: 'radiogroup', 'aria-label': LABEL })}
          {...adjustable(LABEL, rating ? `${words} stars` : words, step)}
          style={styles.stars}
        >
          {STARS.map((star) => {
            const half = rating === star - 0.5;
            return (
              <Touchable
                key={star}
                role="radio"
                aria-checked={half || rating === star}
                aria-label={format.count(half ? rating : star, 'star')}
                onPress={() => void rate(afterPress(star, rating))}
                style={styles.star}
              >
                <View>
                  <Stars value={star <= rating ? 1 : 0} of={1} size={STAR_SIZE} />
                  {half && (
                    <View style={styles.half}>
                      <Stars value={1} of={1} size={STAR_SIZE} />
                    </View>
                  )}
                </View>
              </Touchable>
            );
          })}
        </View>
      </Row>
      <FieldError message={failure?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0, columnGap: 0 },
  words: { gap: 2 },
  // The last star, not its target, lines up with the margin.
  stars: { flexDirection: 'row', marginRight: -10 },
  star: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    outlineOffset: -4,
  },
  half: { position: 'absolute', width: STAR_SIZE / 2, overflow: 'hidden' },
});
