import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportPlan, Tally } from '@/domain/import/plan/plan';
import { useFormat } from '@/store/react/settings-provider';
import { ListRow } from '@/ui/controls/list-row';
import { Icon } from '@/ui/graphics/icon';
import { Card, Column, Row } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

import { joined, otherRows } from '../words';
import { Questions, type QuestionsProps } from './questions';

interface Props extends QuestionsProps {
  plan: ImportPlan;
  tally: Tally;
  onOpenNames: () => void;
}

function Figure({ count, noun }: { count: number; noun: string }): ReactElement {
  const format = useFormat();
  return (
    <Text preset="heading" tone="secondary">
      <Span preset="figure" tone="ink">
        {format.number(count)}
      </Span>
      {` new ${noun}${count === 1 ? '' : 's'}`}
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

export function PreviewSummary({ plan, tally, onOpenNames, ...asking }: Props): ReactElement {
  const format = useFormat();
  const others = otherRows(tally, format).join(' · ');
  const notes = plan.problems.filter(({ row }) => row === null).map(({ message }) => message);
  return (
    <>
      <View>
        {tally.wears + tally.fragrances === 0 ? (
          <Text preset="heading">
            {tally.completed ? 'No new fragrances' : 'Nothing new to import'}
          </Text>
        ) : (
          <Figure
            count={tally.wears || tally.fragrances}
            noun={tally.wears ? 'wear' : 'fragrance'}
          />
        )}
        {others ? <Text preset="meta">{others}</Text> : null}
      </View>
      <Questions questions={plan.questions} {...asking} />
      {plan.openNames.length > 0 && <NamesRow plan={plan} onPress={onOpenNames} />}
      {notes.length > 0 && (
        <Column gap="sm">
          {notes.map((note) => (
            <Row key={note} wrap={false} style={styles.note}>
              <Icon name="info" size={18} tone="accent" />
              <Text preset="meta" style={styles.noteText}>
                {note}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start' },
  noteText: { flex: 1 },
  names: { paddingVertical: space.xs },
});
