import { useRef, useState, type ReactElement } from 'react';

import { LEVEL_REASONS } from '@/domain/ledger/corrections';
import type { Level, LevelChoice } from '@/domain/ledger/levels';
import { deviceTime } from '@/platform/time/clock';
import { useToday } from '@/platform/time/use-clock';
import type { LevelChoices, LevelQuestion, Outcome } from '@/store/ledger/commit';
import { useFormat } from '@/store/react/settings-provider';
import type { Attempt } from '@/store/react/use-commands';
import { Button } from '@/ui/controls/button';
import { Column } from '@/ui/layout/layout';
import { Sheet } from '@/ui/sheet/sheet';
import { Span, Text } from '@/ui/text/text';

interface Props {
  question: LevelQuestion;
  onAnswer: (choice: LevelChoice) => void;
}

/** What the person did to state the level, and the word that leads to its amount. */
function wordsFor({ kind, reason }: Level): [did: string, leadIn: string] {
  if (kind === 'initial') return ['added', 'with'];
  if (reason === LEVEL_REASONS.imported) return ['imported', 'with'];
  return [reason === LEVEL_REASONS.finished ? 'finished' : 'measured', 'at'];
}

function Question({ question, onAnswer }: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  const { name, level, keptBalance, changedBalance } = question;
  const { day } = deviceTime(level.measuredAt);
  const [did, leadIn] = wordsFor(level);
  // What was used or poured since has moved the balance away from the level.
  const origin =
    keptBalance === level.level
      ? ` (${did} ${day === today ? 'today' : format.day(day, today)})`
      : '';
  return (
    <>
      <Text tone="secondary">
        {`This reaches back to before you ${did} `}
        <Span tone="ink" strong>
          {name}
        </Span>
        {` ${leadIn} ${format.volume(level.level)}. Keep that level, or let the balance follow this change?`}
      </Text>
      <Column gap="sm">
        <Button
          label={`Keep ${format.volume(keptBalance)}${origin}`}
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

interface LevelAsker {
  /**
   * Runs a command again with each answer until it is written. Undefined if it failed, or the person
   * backed out. An answer holds for later changes to the same subject, until a newer level is set.
   */
  withAnswers<Result extends Outcome>(
    subjectId: string,
    attempt: (choices: LevelChoices) => Promise<Attempt<Result>>,
  ): Promise<Result | undefined>;
  /** Render it once. */
  levelSheet: ReactElement;
}

/** The one question: Keep or Change, when an act reaches behind a level. */
export function useLevelQuestion(): LevelAsker {
  const [question, setQuestion] = useState<LevelQuestion | null>(null);
  const reply = useRef<(choice: LevelChoice | null) => void>(null);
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

  const withAnswers: LevelAsker['withAnswers'] = async (subjectId, attempt) => {
    const choices: LevelChoices = {};
    const given: Record<string, LevelChoice> = {};
    let outcome = await attempt(choices);
    while (outcome.ok && outcome.result.question) {
      const asked = outcome.result.question;
      const key = `${subjectId} ${asked.level.id}`;
      const choice = answers.current[key] ?? (await ask(asked));
      if (!choice) return undefined;
      choices[asked.fragranceId] = choice;
      given[key] = choice;
      outcome = await attempt(choices);
    }
    if (!outcome.ok) return undefined;
    Object.assign(answers.current, given);
    return outcome.result;
  };

  const levelSheet = (
    <Sheet open={question !== null} title="Keep the measured level?" onClose={() => answer(null)}>
      {question && <Question question={question} onAnswer={answer} />}
    </Sheet>
  );
  return { withAnswers, levelSheet };
}
