import { FIRST_PAGE } from '@/lib/paging';
import { getContainers } from '@/store/fragrances/containers';
import { listLedger } from '@/store/ledger/lines';
import { useReadAhead } from '@/store/react/use-live-query';

/** Await it before opening a detail, which is then drawn once, whole, and not in three steps. */
export function useReadDetail(): (id: string) => Promise<unknown> {
  const readAhead = useReadAhead();
  return (id) => Promise.all([readAhead(getContainers, id), readAhead(listLedger, id, FIRST_PAGE)]);
}
