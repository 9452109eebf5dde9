import { useRef, useState } from 'react';

import type { OnProgress } from '@/domain/progress';
import { now } from '@/platform/clock';
import { nextPaint } from '@/platform/next-paint';
import type { Store } from '@/store/store';
import { useCommands } from '@/store/use-commands';

/** How long work may hold the thread before the screen gets its turn. */
const TURN_MS = 40;

export interface LongJob {
  /** Null if the job failed, or if another was still running. */
  run<Result>(
    label: string,
    work: (store: Store, onProgress: OnProgress) => Promise<Result>,
  ): Promise<Result | null>;
  /** The props of a `Progress`, while a job runs. */
  progress: { label: string; fraction: number } | null;
  failure: string | undefined;
}

/** Runs one long job at a time. Its progress is drawn before it starts, and as it goes. */
export function useLongJob(): LongJob {
  const commands = useCommands();
  const [progress, setProgress] = useState<LongJob['progress']>(null);
  const running = useRef(false);

  const run: LongJob['run'] = async (label, work) => {
    if (running.current) return null;
    running.current = true;
    setProgress({ label, fraction: 0 });
    const attempt = await commands.run(async (store) => {
      await nextPaint();
      let turnBegan = now();
      return work(store, async (fraction) => {
        if (Math.abs(now() - turnBegan) < TURN_MS) return;
        setProgress({ label, fraction });
        await new Promise((resolve) => setTimeout(resolve, 0));
        turnBegan = now();
      });
    });
    running.current = false;
    setProgress(null);
    return attempt.ok ? attempt.result : null;
  };

  return { run, progress, failure: commands.failure?.message };
}
