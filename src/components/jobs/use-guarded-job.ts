import { usePreventRemove } from 'expo-router';

import { toast } from '@/ui/messages/toast';

import { useLongJob, type LongJob } from './use-long-job';

/** A long job whose screen can't be left, in any way, until it has ended. */
export function useGuardedJob(): LongJob {
  const job = useLongJob();
  const allowLeaving = usePreventRemove(job.progress !== null, () =>
    toast('Wait until this has finished', 'error'),
  );
  return {
    ...job,
    async run(label, work) {
      const result = await job.run(label, work);
      // The caller may move on before the next render has lifted the guard.
      if (result !== null) allowLeaving();
      return result;
    },
  };
}
