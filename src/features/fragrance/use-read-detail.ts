import { FIRST_PAGE } from '@/domain/paging';
import { getContainers } from '@/store/queries/containers';
import { listLedger } from '@/store/queries/ledger';
import { useReadAhead } from '@/store/use-live-query';

/** Await it before opening a detail, which is then drawn once, whole, and not in three steps. */
export function useReadDetail(): (id: string) => Promise<unknown> {
  const ahead = useReadAhead();
  return (id) =>
    Promise.all([ahead.read(getContainers, id), ahead.read(listLedger, id, FIRST_PAGE)]);
}
