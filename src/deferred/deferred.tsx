import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { nextTurn } from '@/platform/time/next-turn';
import { Screen } from '@/ui/screen/screen';

type Parts = typeof import('./parts');

/** In the order in which they are likely to be wanted. The others run at their first use. */
const EVERYDAY: (keyof Parts)[] = [
  'FragranceScreen',
  'SheetWindow',
  'WearLogScreen',
  'NewWearScreen',
  'WearDetailScreen',
  'NewFragranceScreen',
  'InsightsScreen',
];

let loaded: Parts | undefined;

async function load(): Promise<Parts> {
  return (loaded ??= await import('./parts'));
}

/** Runs the everyday parts' modules, one part in each idle turn, so that no tap waits for them. */
export async function warmUp(): Promise<void> {
  // A failure shows when a part is wanted.
  const parts = await load().catch(() => undefined);
  for (const name of EVERYDAY) {
    await nextTurn();
    void parts?.[name];
  }
}

/** Not `lazy`, which suspends even when the code is there, and then shows its fallback for 300 ms. */
function useParts(): Parts | undefined {
  const [outcome, setOutcome] = useState<{ parts?: Parts; error?: unknown }>({ parts: loaded });
  useEffect(() => {
    if (outcome.parts) return;
    load().then(
      (parts) => setOutcome({ parts }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [outcome.parts]);
  if (outcome.error) throw outcome.error;
  return outcome.parts;
}

/** Stands for a component of parts.ts, and keeps its code out of start-up. */
export function deferred<Name extends keyof Parts>(
  name: Name,
  meanwhile: ReactNode = <Screen loading />,
): Parts[Name] {
  return function Deferred(props: object): ReactNode {
    const Part = useParts()?.[name] as ComponentType | undefined;
    return Part ? <Part {...props} /> : meanwhile;
  } as Parts[Name];
}
