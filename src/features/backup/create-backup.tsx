import { useState, type ReactElement } from 'react';

import { JobProgress } from '@/components/jobs/job-progress';
import { isCancelled } from '@/components/jobs/picking';
import { useLongJob } from '@/components/jobs/use-long-job';
import { momentText } from '@/components/jobs/words';
import { unsavedChanges, type BackupMark } from '@/domain/backup/backup-log';
import { useStorageRisk } from '@/platform/storage';
import { deviceTime } from '@/platform/time/clock';
import { explainFailure } from '@/platform/errors';
import { canSaveToFolder, chooseDestination, shareFile } from '@/platform/files';
import { useToday } from '@/platform/time/use-clock';
import { getBackupLog, recordBackup } from '@/store/backup/backup-log';
import { backupFileLabel, takeBackup } from '@/store/backup/jobs';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { toast } from '@/ui/messages/toast';
import { Column } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';

import { StatusCard } from './status-card';

function BackupStatus(): ReactElement {
  const log = useLiveQuery(getBackupLog);
  const format = useFormat();
  const today = useToday();
  const at = log?.lastBackupAt ?? null;
  const unsaved = log ? unsavedChanges(log) : 0;
  // Blank text keeps the card's height while it loads, so that the buttons below stay put.
  const shown = (text: string): string => (log ? text : '\u00A0');

  const age = at !== null && format.daysAgo(deviceTime(at).day, today).toLowerCase();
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

const ADVICE = {
  installable:
    'It hasn’t agreed to keep your data. Back up, then choose Install or Add to Home Screen in its menu. If the installed app starts empty, restore the backup there.',
  installed: 'It hasn’t agreed to keep your data when space runs low. Back up often.',
};

function StorageNotice(): ReactElement | null {
  const risk = useStorageRisk();
  return (
    risk && (
      <Notice tone="warning" title="This browser may erase your data" message={ADVICE[risk]} />
    )
  );
}

const CREATING = 'Creating the backup…';
const NOT_WRITTEN = 'The backup file couldn’t be written. Try again.';
const NOT_SAVED = 'The backup couldn’t be saved there. Choose another folder.';

/** A file that was handed over, with `mark` until the person says whether they saved it. */
type LastFile = { name: string; mark?: BackupMark };

export function CreateBackup(): ReactElement {
  const job = useLongJob();
  const [file, setFile] = useState<LastFile | null>(null);
  const busy = job.progress !== null;

  async function share(): Promise<void> {
    setFile(null);
    const shared = await job.run(CREATING, async (store, onProgress) => {
      const label = backupFileLabel();
      const { bytes, mark } = await explainFailure(takeBackup(store, onProgress), NOT_WRITTEN);
      await explainFailure(shareFile({ ...label, bytes }), NOT_WRITTEN);
      return { name: label.name, mark };
    });
    if (!shared) return;
    setFile(shared);
    toast('Backup created');
  }

  async function saveToFolder(): Promise<void> {
    const label = backupFileLabel();
    const choosing = explainFailure(chooseDestination(label), NOT_SAVED);
    if (await isCancelled(choosing)) return;
    setFile(null);
    const saved = await job.run(CREATING, async (store, onProgress) => {
      const save = (await choosing)!;
      const { bytes, mark } = await explainFailure(takeBackup(store, onProgress), NOT_WRITTEN);
      await explainFailure(save(bytes), NOT_SAVED);
      await recordBackup(store, mark);
      return { name: label.name };
    });
    if (!saved) return;
    setFile(saved);
    toast('Backup created');
  }

  async function confirmSaved(mark: BackupMark): Promise<void> {
    const noted = await job.run('Noting the backup…', (store) =>
      recordBackup(store, mark).then(() => true),
    );
    if (noted) setFile(null);
  }

  const unconfirmed = file?.mark;
  return (
    <Column>
      <BackupStatus />
      {job.progress && <JobProgress {...job.progress} />}
      {job.failure && <Notice tone="error" message={job.failure} />}
      {unconfirmed && (
        <Notice
          tone="warning"
          title="Did you save the file?"
          message={`It counts as a backup once you say so.\n${file.name}`}
          actions={[
            { label: 'Yes', onPress: () => confirmSaved(unconfirmed) },
            { label: 'No', onPress: () => setFile(null) },
          ]}
        />
      )}
      {file && !unconfirmed && (
        <Notice tone="success" title="Saved and verified" message={file.name} />
      )}
      <Button label="Create backup" icon="share" disabled={busy} onPress={share} />
      {canSaveToFolder() && (
        <Button
          label="Save to a folder"
          icon="folder"
          variant="tonal"
          disabled={busy}
          onPress={saveToFolder}
        />
      )}
      <Text preset="meta">
        One file holds everything. It isn’t encrypted. Keep it somewhere other than this device.
      </Text>
      <StorageNotice />
    </Column>
  );
}
