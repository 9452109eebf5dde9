import type { ReactElement } from 'react';

import { Column } from '@/ui/layout';
import { SectionHeading } from '@/ui/section-heading';

import type { RestorePreview } from './jobs';
import { RecordList } from './record-list';

/** The fragrances and wears that differ between the two sides, and which version a merge keeps. */
export function Conflicts({ preview }: { preview: RestorePreview }): ReactElement | null {
  const { differences, device, plan, nameOf } = preview;
  const ids = [...differences.fragrances.edited, ...differences.wears.edited];
  if (ids.length === 0) return null;

  const own = new Set<object>([...device.fragrances, ...device.wears]);
  const merged = [...plan.merged.fragrances, ...plan.merged.wears];
  const kept = new Set(merged.filter((record) => own.has(record)).map(({ id }) => id));
  const noteOf = (id: string): string =>
    kept.has(id) ? 'this device’s edit stays' : 'the backup’s edit wins';
  return (
    <Column gap="xs">
      <SectionHeading title="Different in the backup" aside="On merge" />
      <RecordList ids={ids} nameOf={nameOf} noteOf={noteOf} />
    </Column>
  );
}
