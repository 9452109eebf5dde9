import { FIRST_PAGE } from '@/lib/paging';
import { deviceTime } from '@/platform/time/clock';
import { getOverview } from '@/store/journal/overview';
import { listLedger } from '@/store/ledger/lines';
import { useReadAhead } from '@/store/react/use-live-query';

/** Await it before opening a detail, which is then drawn once, whole, and not in three steps. */
export function useReadDetail(): (id: string) => Promise<unknown> {
  const readAhead = useReadAhead();
  return (id) =>
    Promise.all([
      readAhead(getOverview, id, deviceTime().day),
      readAhead(listLedger, id, FIRST_PAGE),
    ]);
}
