import { useRef, useState } from 'react';

import type { OnProgress } from '@/lib/progress';
import { nextPaint } from '@/platform/time/next-paint';
import { takingTurns } from '@/platform/time/turns';
import type { Store } from '@/store/db/store';
import { useCommands } from '@/store/react/use-commands';

import { newMeter, type Meter } from './job-progress';

export interface LongJob {
  /** Null if the job failed, or if another was still running. */
  run<Result>(
    label: string,
    work: (store: Store, onProgress: OnProgress) => Promise<Result>,
  ): Promise<Result | null>;
  /** The props of a `JobProgress`, while a job runs. */
  progress: { label: string; meter: Meter } | null;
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
    const meter = newMeter();
    setProgress({ label, meter });
    const attempt = await commands.run(async (store) => {
      await nextPaint();
      return work(store, takingTurns(meter.set));
    });
    running.current = false;
    setProgress(null);
    return attempt.ok ? attempt.result : null;
  };

  return { run, progress, failure: commands.failure?.message };
}
