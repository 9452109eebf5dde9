import type { ReactElement } from 'react';

import { RecordList } from '@/components/jobs/record-list';
import { countsText } from '@/components/jobs/words';
import { idsOfDropped } from '@/domain/backup/merge/deletions';
import type { RecordName } from '@/domain/backup/merge/differences';
import type { Side } from '@/domain/backup/merge/plan';
import type { Dataset } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { Card, Column, Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';

import type { DeletionAnswer, Deletions } from './use-deletion-choices';

const TITLES: Record<Deletions['kind'], Record<Side, string>> = {
  dropped: { device: 'Deleted in the backup', backup: 'Deleted on this device' },
  revived: {
    device: 'Deleted in the backup, but used since',
    backup: 'Deleted on this device, but used since',
  },
};
const STILL_THERE: Record<Deletions['kind'], Record<Side, string>> = {
  dropped: { device: 'This device still has', backup: 'The backup still has' },
  revived: {
    device: 'This device has later changes to',
    backup: 'The backup has later changes to',
  },
};

interface Props {
  question: Deletions;
  /** What the answers so far lead to. */
  merged: Dataset;
  nameOf: (id: string) => RecordName;
  answer?: DeletionAnswer;
  onAnswer: (answer: DeletionAnswer) => void;
}

export function DeletionQuestion({
  question,
  merged,
  nameOf,
  answer,
  onAnswer,
}: Props): ReactElement {
  const { side, kind, records } = question;
  const format = useFormat();
  const remaining = new Set(answer === 'delete' ? merged.fragrances.map(({ id }) => id) : []);
  const held = records.fragrances.filter(({ id }) => remaining.has(id));
  const counts = { fragrances: records.fragrances.length, wears: records.wears.length };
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
          {TITLES[kind][side]}
        </Text>
        <Text preset="callout" tone="secondary">
          {`${STILL_THERE[kind][side]} ${countsText(counts, format)}:`}
        </Text>
        <RecordList ids={idsOfDropped(records)} nameOf={nameOf} />
        <Row>
          {renderAnswer('keep', 'Keep them')}
          {renderAnswer('delete', 'Delete them')}
        </Row>
        {held.length > 0 && (
          <Text preset="meta">
            {`Still kept, for the wears that you keep: ${held.map(({ name }) => name).join(', ')}.`}
          </Text>
        )}
      </Column>
    </Card>
  );
}
