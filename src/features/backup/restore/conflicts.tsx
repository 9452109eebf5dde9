import type { ReactElement } from 'react';

import type { RestorePreview } from '@/components/jobs/jobs';
import { RecordList } from '@/components/jobs/record-list';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Column } from '@/ui/layout/layout';

/** The fragrances and wears that differ between the two sides, and which version a merge keeps. */
export function Conflicts({ preview }: { preview: RestorePreview }): ReactElement | null {
  const { differences, keptOwn, nameOf } = preview;
  const ids = [...differences.fragrances.edited, ...differences.wears.edited];
  if (ids.length === 0) return null;

  const noteOf = (id: string): string =>
    keptOwn.has(id) ? 'this device’s edit stays' : 'the backup’s edit wins';
  return (
    <Column gap="xs">
      <SectionHeading title="Different in the backup" aside="On merge" />
      <RecordList ids={ids} nameOf={nameOf} noteOf={noteOf} />
    </Column>
  );
}
