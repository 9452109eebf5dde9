import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { ScrollViewInstance } from 'react-native';

import { JobProgress } from '@/components/jobs/job-progress';
import { chooseFile, isCancelled } from '@/components/jobs/picking';
import { UndoSheet } from '@/components/jobs/undo-sheet';
import { UndoableResult } from '@/components/jobs/undoable-result';
import { useGuardedJob } from '@/components/jobs/use-guarded-job';
import { countsText, differenceLines, momentText } from '@/components/jobs/words';
import { useGoBack } from '@/components/navigation/use-go-back';
import { MAX_BACKUP_BYTES, REFUSALS } from '@/domain/backup/format';
import type { PickedFile } from '@/platform/file-types';
import { previewRestore, type RestorePreview } from '@/store/backup/jobs';
import type { RestoreOutcome } from '@/store/backup/restore';
import { listUndoCopies } from '@/store/backup/undo-copies';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { ListRow } from '@/ui/controls/list-row';
import { Notice } from '@/ui/messages/notice';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Column } from '@/ui/layout/layout';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';

import { CreateBackup } from './create-backup';

function UndoCopies({ onUndone }: { onUndone: () => void }): ReactElement | null {
  const copies = useLiveQuery(listUndoCopies);
  const format = useFormat();
  const [chosen, setChosen] = useState<number | null>(null);
  if (!copies?.length) return null;
  return (
    <Column gap="xs">
      <SectionHeading title="Earlier copies" />
      <Text preset="meta">
        Your data as it was before each of the last five restores, imports and undos. They are on
        this device only, so they are no backup.
      </Text>
      {copies.map(({ id, action, createdAt, fragrances, wears }) => (
        <ListRow
          key={id}
          icon="undo"
          label={`Before the ${action}`}
          aria-label={`Before the ${action} of ${momentText(createdAt, format)}`}
          detail={`${momentText(createdAt, format)} · ${countsText({ fragrances, wears }, format) || 'No fragrances'}`}
          onPress={() => setChosen(id)}
        />
      ))}
      <UndoSheet copyId={chosen} onClose={() => setChosen(null)} onUndone={onUndone} />
    </Column>
  );
}

export type Outcome = RestoreOutcome | 'undone' | null;

interface Props {
  outcome: Outcome;
  onOutcome: (outcome: Outcome) => void;
  onChecked: (preview: RestorePreview) => void;
  /** The screen is in front again. */
  onReturn: () => void;
}

export function BackupScreen({ outcome, onOutcome, onChecked, onReturn }: Props): ReactElement {
  const { restore } = useLocalSearchParams<{ restore?: string }>();
  const [fromCollection] = useState(restore !== undefined);
  const goBack = useGoBack(fromCollection ? '/' : '/settings');
  const format = useFormat();
  const job = useGuardedJob();
  const scroll = useRef<ScrollViewInstance>(null);
  useFocusEffect(onReturn);

  async function check(picking: Promise<PickedFile | null>): Promise<void> {
    onOutcome(null);
    scroll.current?.scrollTo({ y: 0 });
    const preview = await job.run('Checking the backup…', async (store, onProgress) =>
      previewRestore(store, (await picking)!.bytes, onProgress),
    );
    if (preview) onChecked(preview);
  }

  function pickBackup(): void {
    const limit = { maxBytes: MAX_BACKUP_BYTES, tooLarge: REFUSALS.tooLarge };
    const picking = chooseFile(limit);
    void isCancelled(picking).then((cancelled) => (cancelled ? undefined : check(picking)));
  }

  const pickOnArrival = useEffectEvent(() => {
    router.setParams({ restore: undefined });
    pickBackup();
  });
  useEffect(() => {
    if (restore) pickOnArrival();
  }, [restore]);

  function showUndone(): void {
    onOutcome('undone');
    scroll.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      title="Backup & Restore"
      back={{ label: fromCollection ? 'Collection' : 'Settings', onPress: goBack }}
      footer={fromCollection && outcome && <Button label="View collection" onPress={goBack} />}
      scrollRef={scroll}
    >
      {job.progress && <JobProgress {...job.progress} />}
      {job.failure && (
        <Notice
          tone="error"
          message={job.failure}
          actions={[{ label: 'Choose another file', onPress: pickBackup }]}
        />
      )}
      {outcome === 'undone' ? (
        <Notice tone="success" title="Undone" message="Your data is as it was in that copy." />
      ) : (
        outcome && (
          <UndoableResult
            key={outcome.copyId}
            copyId={outcome.copyId}
            title="Restore complete"
            lines={differenceLines(outcome.differences, format)}
          />
        )
      )}
      <CreateBackup />
      <Column>
        <SectionHeading title="From a backup file" />
        <Text preset="callout" tone="secondary">
          You see what the file holds first, then choose to merge it or replace everything.
        </Text>
        <Button
          label="Restore"
          icon="restore"
          variant="tonal"
          disabled={job.progress !== null}
          onPress={pickBackup}
        />
      </Column>
      <UndoCopies onUndone={showUndone} />
    </Screen>
  );
}
