import { useRef, useState, type ReactElement } from 'react';

import type { LevelChoice } from '@/domain/ledger/measurement';
import type { Wear } from '@/domain/model';
import { localTimeIn } from '@/domain/time/days';
import type { WearDraft } from '@/domain/wears/wears';
import { deviceZone } from '@/platform/clock';
import { useToday } from '@/platform/use-clock';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands, type Attempt, type Failure } from '@/store/react/use-commands';
import { deleteWear, editWear, logWear } from '@/store/wears/commands';
import { putWearBack, undoWear, type UndoneWear } from '@/store/wears/put-back-wear';
import type { LevelChoices, LevelQuestion, WearOutcome } from '@/store/wears/wear-change';
import { Button } from '@/ui/controls/button';
import { Column } from '@/ui/layout/layout';
import { Sheet } from '@/ui/sheet/sheet';
import { Span, Text } from '@/ui/text/text';

interface Props<Asked> {
  question: Asked;
  /** Null when the sheet is closed without an answer. */
  onAnswer: (choice: LevelChoice | null) => void;
}

function LevelSheet({ question, onAnswer }: Props<LevelQuestion | null>): ReactElement {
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

/** Each resolves to false if nothing was written: the write failed, or the person backed out. */
export interface WearCommands {
  log(id: string, draft: WearDraft): Promise<boolean>;
  edit(id: string, change: (saved: Wear) => Partial<WearDraft>): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** Resolves to what `putBack` takes, if the wear was removed. */
  undo(id: string): Promise<UndoneWear | undefined>;
  putBack(undone: UndoneWear): Promise<boolean>;
  failure: Failure | null;
  /** Render it once. It asks about any measured level that a change would move. */
  levelSheet: ReactElement;
}

export function useWearCommands(): WearCommands {
  const { run, failure } = useCommands();
  const [question, setQuestion] = useState<LevelQuestion | null>(null);
  const reply = useRef<(choice: LevelChoice | null) => void>(null);
  // An answer holds for later changes to the same wear, until the level is measured again.
  const answers = useRef<Record<string, LevelChoice>>({});

  function ask(next: LevelQuestion): Promise<LevelChoice | null> {
    // A second tap's question takes the place of the first, so the change is made once.
    reply.current?.(null);
    setQuestion(next);
    return new Promise((resolve) => {
      reply.current = resolve;
    });
  }

  function answer(choice: LevelChoice | null): void {
    setQuestion(null);
    reply.current?.(choice);
  }

  async function settle<Outcome extends WearOutcome>(
    wearId: string,
    attempt: (choices: LevelChoices) => Promise<Attempt<Outcome>>,
  ): Promise<Outcome | undefined> {
    const choices: LevelChoices = {};
    const given: Record<string, LevelChoice> = {};
    let outcome = await attempt(choices);
    while (outcome.ok && outcome.result.question) {
      const asked = outcome.result.question;
      const key = `${wearId} ${asked.fragranceId} ${asked.measurement.measuredAt}`;
      const choice = answers.current[key] ?? (await ask(asked));
      if (!choice) return undefined;
      choices[asked.fragranceId] = choice;
      given[key] = choice;
      outcome = await attempt(choices);
    }
    if (!outcome.ok) return undefined;
    Object.assign(answers.current, given);
    return outcome.result;
  }

  return {
    log: (id, draft) => settle(id, (choices) => run(logWear, id, draft, choices)).then(Boolean),
    edit: (id, change) => settle(id, (choices) => run(editWear, id, change, choices)).then(Boolean),
    remove: (id) => settle(id, (choices) => run(deleteWear, id, choices)).then(Boolean),
    undo: async (id) => (await settle(id, (choices) => run(undoWear, id, choices)))?.undone,
    putBack: (undone) =>
      settle(undone.wear.id, (choices) => run(putWearBack, undone, choices)).then(Boolean),
    failure,
    levelSheet: <LevelSheet question={question} onAnswer={answer} />,
  };
}
