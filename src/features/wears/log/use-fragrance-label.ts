import { FORMAT_LABELS } from '@/domain/labels';
import { listSummaries } from '@/store/fragrances/collection';
import { useLiveQuery } from '@/store/react/use-live-query';

/** "Philosykos · Decant". A fragrance that is loading, or was deleted, gets a neutral name. */
export function useFragranceLabel(id: string | null): string {
  const [fragrance] = useLiveQuery(listSummaries, id ? [id] : []) ?? [];
  return fragrance ? `${fragrance.name} · ${FORMAT_LABELS[fragrance.format]}` : 'One fragrance';
}
