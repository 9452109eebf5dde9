import { distinctName, FORMAT_LABELS } from '@/domain/labels';
import { useLiveQuery } from '@/store/react/use-live-query';
import { listNames } from '@/store/wears/wear-log';

import { subjectIds, type Subject } from './log-filters';

/** Null with no subject. One that is loading, or was deleted, gets a neutral name. */
export function useSubjectLabel(subject: Subject): string | null {
  const ids = subjectIds(subject);
  const names = useLiveQuery(listNames, ids) ?? [];
  const [first] = names;
  if (ids.length === 0) return null;
  if (!first) return ids.length > 1 ? 'One combination' : 'One fragrance';
  const scents = names.map(({ name, scentQualifier }) =>
    distinctName({ name, qualifier: scentQualifier }),
  );
  if (subject.fragranceId) return `${scents[0]} · ${FORMAT_LABELS[first.format]}`;
  return (subject.scentOf || subject.byScent ? scents : names.map(distinctName)).join(' + ');
}
