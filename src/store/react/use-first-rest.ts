import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { nextPaint } from '@/platform/time/next-paint';

/** One answer can lead to the next query, and a list measures itself before it draws its rows. */
const QUIET_FRAMES = 3;

/** Runs `then` once, when the screens that mount with the caller have read and drawn everything. */
export function useFirstRest(then: () => void): void {
  const queries = useQueryClient();
  useEffect(() => {
    let mounted = true;
    async function wait(): Promise<void> {
      for (let quiet = 0; mounted && quiet < QUIET_FRAMES;) {
        await nextPaint();
        quiet = queries.isFetching() ? 0 : quiet + 1;
      }
      if (mounted) then();
    }
    void wait();
    return () => void (mounted = false);
  }, [queries, then]);
}
