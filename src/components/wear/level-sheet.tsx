import type { ReactElement } from 'react';

import type { LevelChoice } from '@/domain/ledger/measurement';
import { localTimeIn } from '@/domain/time/days';
import { deviceZone } from '@/platform/clock';
import { useToday } from '@/platform/use-clock';
import { useFormat } from '@/store/react/settings-provider';
import type { LevelQuestion } from '@/store/wears/wear-change';
import { Button } from '@/ui/controls/button';
import { Column } from '@/ui/layout/layout';
import { Sheet } from '@/ui/sheet/sheet';
import { Span, Text } from '@/ui/text/text';

interface Props<Asked> {
  question: Asked;
  /** Null when the sheet is closed without an answer. */
  onAnswer: (choice: LevelChoice | null) => void;
}

export function LevelSheet({ question, onAnswer }: Props<LevelQuestion | null>): ReactElement {
  return (
    <Sheet open={question !== null} title="Keep the measured level?" onClose={() => onAnswer(null)}>
      {question && <Question question={question} onAnswer={onAnswer} />}
    </Sheet>
  );
}

function Question({ question, onAnswer }: Props<LevelQuestion>): ReactElement {
  const format = useFormat();
  const today = useToday();
  const { name, measurement, keptBalance, changedBalance } = question;
  const { day } = localTimeIn(deviceZone, measurement.measuredAt);
  const measured = `measured ${day === today ? 'today' : format.day(day, today)}`;
  return (
    <>
      <Text tone="secondary">
        This reaches back to before you measured{' '}
        <Span tone="ink" strong>
          {name}
        </Span>{' '}
        at {format.volume(measurement.level)}. Keep what you measured, or let the balance follow the
        wear?
      </Text>
      <Column gap="sm">
        <Button
          label={`Keep ${format.volume(keptBalance)} (${measured})`}
          onPress={() => onAnswer('keep')}
        />
        <Button
          variant="tonal"
          label={`Change to ${format.volume(changedBalance)}`}
          onPress={() => onAnswer('change')}
        />
      </Column>
    </>
  );
}
