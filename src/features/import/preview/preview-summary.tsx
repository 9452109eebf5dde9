import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportPlan, Tally } from '@/domain/import/plan/plan';
import type { Answers } from '@/domain/import/questions';
import { useFormat } from '@/store/react/settings-provider';
import { ChipGroup } from '@/ui/controls/chip-group';
import { ListRow } from '@/ui/controls/list-row';
import { Icon } from '@/ui/graphics/icon';
import { Card, Column, Row } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

import { joined, otherRows } from '../words';

const QUESTIONS_AT_ONCE = 12;

interface Props {
  plan: ImportPlan;
  tally: Tally;
  answers: Answers;
  /** Marks the questions that still need an answer. */
  insisting: boolean;
  onAnswer: (id: string, value: string) => void;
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

export function PreviewSummary({
  plan,
  tally,
  answers,
  insisting,
  onAnswer,
  onOpenNames,
}: Props): ReactElement {
  const format = useFormat();
  const others = otherRows(tally, format).join(' · ');
  const notes = plan.problems.filter(({ row }) => row === null).map(({ message }) => message);
  // A column of free text taken for a status would ask hundreds.
  const firstOpen = plan.questions.findIndex(({ id }) => !(id in answers));
  const questions = plan.questions.slice(
    0,
    (firstOpen < 0 ? plan.questions.length : firstOpen) + QUESTIONS_AT_ONCE,
  );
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
      {questions.length > 0 && (
        <Card>
          <Column gap="margin">
            {questions.map(({ id, text, options }) => (
              <Column key={id} gap="sm">
                <Text>{text}</Text>
                <ChipGroup
                  label={text}
                  hideLabel
                  fill
                  columns={options.length > 3 ? 3 : undefined}
                  options={options}
                  value={answers[id]}
                  error={insisting && !(id in answers) ? 'Choose one.' : undefined}
                  onChange={(value) => onAnswer(id, value)}
                />
              </Column>
            ))}
          </Column>
        </Card>
      )}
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
