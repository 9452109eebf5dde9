import type { ReactElement } from 'react';

import type { Wear } from '@/domain/model';
import type { WearDraft } from '@/domain/wears/wears';
import { useCommands, type Failure } from '@/store/react/use-commands';
import {
  deleteWear,
  editWear,
  logWear,
  putWearBack,
  resprayWear,
  type UndoneWear,
} from '@/store/wears/commands';

import { useLevelQuestion } from '../correction/use-level-question';

/** Each resolves to false if nothing was written: the write failed, or the person backed out. */
export interface WearCommands {
  log(id: string, draft: WearDraft): Promise<boolean>;
  edit(id: string, change: (saved: Wear) => Partial<WearDraft>): Promise<boolean>;
  /** One more spray of each layer, used now. */
  respray(id: string): Promise<boolean>;
  /** Resolves to what `putBack` takes, if the wear was removed. */
  remove(id: string): Promise<UndoneWear | undefined>;
  putBack(undone: UndoneWear): Promise<boolean>;
  failure: Failure | null;
  /** Render it once. It asks about any level that a change reaches behind. */
  levelSheet: ReactElement;
}

export function useWearCommands(): WearCommands {
  const { run, failure } = useCommands();
  const { withAnswers, levelSheet } = useLevelQuestion();
  return {
    log: (id, draft) => withAnswers(id, (chosen) => run(logWear, id, draft, chosen)).then(Boolean),
    edit: (id, change) =>
      withAnswers(id, (chosen) => run(editWear, id, change, chosen)).then(Boolean),
    respray: async (id) => (await run(resprayWear, id)).ok,
    remove: async (id) => (await withAnswers(id, (chosen) => run(deleteWear, id, chosen)))?.undone,
    putBack: (undone) =>
      withAnswers(undone.wear.id, (chosen) => run(putWearBack, undone, chosen)).then(Boolean),
    failure,
    levelSheet,
  };
}
