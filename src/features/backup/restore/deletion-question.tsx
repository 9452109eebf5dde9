import type { ReactElement } from 'react';

import { RecordList } from '@/components/jobs/record-list';
import { countsText } from '@/components/jobs/words';
import type { RecordName } from '@/domain/backup/merge/differences';
import { idsOfDropped, type Dropped } from '@/domain/backup/merge/keep';
import type { Side } from '@/domain/backup/merge/plan';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { Card, Column, Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';

export type DeletionAnswer = 'keep' | 'delete';

const TITLES: Record<Side, string> = {
  device: 'Deleted in the backup',
  backup: 'Deleted on this device',
};
const STILL_THERE: Record<Side, string> = {
  device: 'This device still has',
  backup: 'The backup still has',
};

interface Props {
  /** The side that still has the records. */
  side: Side;
  dropped: Dropped;
  nameOf: (id: string) => RecordName;
  answer?: DeletionAnswer;
  onAnswer: (answer: DeletionAnswer) => void;
}

export function DeletionQuestion({ side, dropped, nameOf, answer, onAnswer }: Props): ReactElement {
  const format = useFormat();
  const counts = { fragrances: dropped.fragrances.length, wears: dropped.wears.length };
  const renderAnswer = (value: DeletionAnswer, label: string): ReactElement => (
    <Button
      grow
      label={label}
      variant={answer === value ? 'primary' : 'tonal'}
      icon={answer === value ? 'check' : undefined}
      aria-pressed={answer === value}
      accessibilityState={{ selected: answer === value }}
      onPress={() => onAnswer(value)}
    />
  );
  return (
    <Card>
      <Column gap="sm">
        <Text preset="name" heading={2}>
          {TITLES[side]}
        </Text>
        <Text preset="callout" tone="secondary">
          {`${STILL_THERE[side]} ${countsText(counts, format)}:`}
        </Text>
        <RecordList ids={idsOfDropped(dropped)} nameOf={nameOf} />
        <Row>
          {renderAnswer('keep', 'Keep them')}
          {renderAnswer('delete', 'Delete them')}
        </Row>
      </Column>
    </Card>
  );
}
