import { FIRST_PAGE } from '@/domain/paging';
import { getContainers } from '@/store/queries/containers';
import { listLedger } from '@/store/queries/ledger';
import { useReadAhead } from '@/store/use-live-query';

/** Await it before opening a detail, which is then drawn once, whole, and not in three steps. */
export function useReadDetail(): (id: string) => Promise<unknown> {
  const readAhead = useReadAhead();
  return (id) => Promise.all([readAhead(getContainers, id), readAhead(listLedger, id, FIRST_PAGE)]);
}
