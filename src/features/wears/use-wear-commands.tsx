import { useRef, useState, type ReactElement } from 'react';

import type { LevelChoice } from '@/domain/measurement';
import type { Wear } from '@/domain/model';
import type { WearDraft } from '@/domain/wears';
import {
  deleteWear,
  editWear,
  logWear,
  type LevelChoices,
  type LevelQuestion,
  type WearOutcome,
} from '@/store/commands/wears';
import { useCommands, type Attempt, type Failure } from '@/store/use-commands';

import { LevelSheet } from './parts/level-sheet';

/** Each resolves to false if nothing was written: the write failed, or the person backed out. */
export interface WearCommands {
  log(id: string, draft: WearDraft): Promise<boolean>;
  edit(id: string, change: (saved: Wear) => Partial<WearDraft>): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  failure: Failure | null;
  /** Render it once. It asks about any measured level that a change would move. */
  levelSheet: ReactElement;
}

export function useWearCommands(): WearCommands {
  const { run, failure } = useCommands();
  const [question, setQuestion] = useState<LevelQuestion | null>(null);
  const reply = useRef<(choice: LevelChoice | null) => void>(null);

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

  async function settle(
    attempt: (choices: LevelChoices) => Promise<Attempt<WearOutcome>>,
  ): Promise<boolean> {
    const choices: LevelChoices = {};
    let outcome = await attempt(choices);
    while (outcome.ok && outcome.result.question) {
      const choice = await ask(outcome.result.question);
      if (!choice) return false;
      choices[outcome.result.question.fragranceId] = choice;
      outcome = await attempt(choices);
    }
    return outcome.ok;
  }

  return {
    log: (id, draft) => settle((choices) => run(logWear, id, draft, choices)),
    edit: (id, change) => settle((choices) => run(editWear, id, change, choices)),
    remove: (id) => settle((choices) => run(deleteWear, id, choices)),
    failure,
    levelSheet: <LevelSheet question={question} onAnswer={answer} />,
  };
}
