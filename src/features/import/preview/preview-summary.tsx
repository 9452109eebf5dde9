import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Problem } from '@/domain/import/findings';
import type { ImportPlan, Tally } from '@/domain/import/plan/plan';
import { useFormat } from '@/store/react/settings-provider';
import { ListRow } from '@/ui/controls/list-row';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/graphics/icon';
import { Card } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';

import { joined, otherRows } from '../words';
import { Questions, type QuestionsProps } from './questions';

interface Props extends QuestionsProps {
  plan: ImportPlan;
  tally: Tally;
  onOpenNames: () => void;
  onOpenNote: (note: Problem) => void;
}

function Figure({ count, noun }: { count: number; noun: string }): ReactElement {
  const format = useFormat();
  return (
    <Text preset="heading" tone="secondary">
      <Span preset="figure" tone="ink">
        {format.number(count)}
      </Span>
      {` ${noun}${count === 1 ? '' : 's'}`}
    </Text>
  );
}

function NamesRow({ plan, onPress }: { plan: ImportPlan; onPress: () => void }): ReactElement {
  const format = useFormat();
  const count = (
    test: (name: ImportPlan['openNames'][number]) => boolean,
    what: string,
  ): string | 0 => {
    const found = plan.openNames.filter(test).length;
    return found && `${format.number(found)} ${what}`;
  };
  const detail = joined([
    count(({ target }) => target === 'create', 'to be added to your collection'),
    count(({ target }) => target === 'skip', 'skipped'),
    count(({ target, containers }) => typeof target !== 'string' && !containers.length, 'mapped'),
    count(
      ({ target, containers }) => typeof target !== 'string' && containers.length > 1,
      'with several containers',
    ),
  ]);
  return (
    <Card style={styles.names}>
      <ListRow
        icon="bottle"
        label={`${format.count(plan.openNames.length, 'name')} to match`}
        detail={detail}
        onPress={onPress}
      />
    </Card>
  );
}

/** One that is said once of many rows leads to them. */
function Note({ note, onPress }: { note: Problem; onPress: () => void }): ReactElement {
  const words = (
    <>
      <Icon name="info" size={18} tone="accent" />
      <Text preset="meta" style={styles.noteText}>
        {note.message}
      </Text>
    </>
  );
  if (!note.rows) return <View style={styles.note}>{words}</View>;
  return (
    <Touchable
      accessibilityHint="Shows these rows"
      onPress={onPress}
      style={[styles.note, styles.leading]}
    >
      {words}
      <Icon name="right" size={18} tone="outline" />
    </Touchable>
  );
}

export function PreviewSummary({
  plan,
  tally,
  onOpenNames,
  onOpenNote,
  ...asking
}: Props): ReactElement {
  const format = useFormat();
  const added = tally.wears || tally.fragrances;
  const others = otherRows(added ? tally : { ...tally, changed: 0 }, format).join(' · ');
  const notes = plan.problems.filter(({ row }) => row === null);
  return (
    <>
      <View>
        {tally.changes === 0 ? (
          <Text preset="heading">Nothing new to import</Text>
        ) : (
          <Figure
            count={added || tally.changed}
            noun={tally.wears ? 'new wear' : added ? 'new fragrance' : 'changed fragrance'}
          />
        )}
        {others ? <Text preset="meta">{others}</Text> : null}
      </View>
      <Questions questions={plan.questions} {...asking} />
      {plan.openNames.length > 0 && <NamesRow plan={plan} onPress={onOpenNames} />}
      {notes.length > 0 && (
        <View>
          {notes.map((note) => (
            <Note key={note.message} note={note} onPress={() => onOpenNote(note)} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  leading: { minHeight: size.touch },
  noteText: { flex: 1 },
  names: { paddingVertical: space.xs },
});
