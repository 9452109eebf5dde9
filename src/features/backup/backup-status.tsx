import type { ReactElement } from 'react';

import { momentText } from '@/components/jobs/words';
import { unsavedChanges } from '@/domain/backup/backup-log';
import { localTimeIn } from '@/domain/time/days';
import { deviceZone } from '@/platform/clock';
import { useToday } from '@/platform/use-clock';
import { getBackupLog } from '@/store/backup/queries';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';

import { StatusCard } from './status-card';

export function BackupStatus(): ReactElement {
  const log = useLiveQuery(getBackupLog);
  const format = useFormat();
  const today = useToday();
  const at = log?.lastBackupAt ?? null;
  const unsaved = log ? unsavedChanges(log) : 0;
  // Blank text keeps the card's height while it loads, so that the buttons below stay put.
  const shown = (text: string): string => (log ? text : '\u00A0');

  const age = at !== null && format.daysAgo(localTimeIn(deviceZone, at).day, today).toLowerCase();
  const detail = !age
    ? 'None has been made on this device.'
    : unsaved > 0
      ? 'Later changes are only on this device.'
      : 'Nothing has changed since.';
  return (
    <StatusCard
      icon={age && unsaved === 0 ? 'verified' : 'backup'}
      title={shown(age ? `Backed up ${age}` : 'No backup yet')}
      detail={shown(detail)}
      facts={[
        { label: 'Last backup', value: shown(at === null ? 'Never' : momentText(at, format)) },
        {
          label: 'Not backed up',
          value: shown(unsaved > 0 ? format.count(unsaved, 'change') : 'Nothing'),
        },
      ]}
    />
  );
}
