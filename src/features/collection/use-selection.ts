import { useState } from 'react';

import { useAndroidBack } from '@/ui/screen/use-android-back';

export interface Selection {
  /** Null unless several are being selected. */
  ids: ReadonlySet<string> | null;
  begin: () => void;
  add: (ids: string[]) => void;
  toggle: (id: string) => void;
  end: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const end = (): void => setIds(null);
  useAndroidBack(ids ? end : undefined);
  return {
    ids,
    end,
    begin: () => setIds(new Set()),
    add: (more) => setIds((current) => current && new Set([...current, ...more])),
    toggle: (id) =>
      setIds((current) => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
  };
}
