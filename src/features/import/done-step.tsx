import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { JobProgress } from '@/components/jobs/job-progress';
import { UndoableResult } from '@/components/jobs/undoable-result';
import { useGuardedJob } from '@/components/jobs/use-guarded-job';
import { draftOf } from '@/domain/import/rows/draft';
import { paced } from '@/lib/work';
import type { ImportOutcome } from '@/store/import/commands';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { ListRow } from '@/ui/controls/list-row';
import { Notice } from '@/ui/messages/notice';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Column } from '@/ui/layout/layout';
import { Screen } from '@/ui/screen/screen';

import type { OpenedFile } from './opened-file';
import { additions, otherRows } from './words';

interface Props {
  opened: OpenedFile;
  outcome: ImportOutcome;
  onOpen: (opened: OpenedFile) => void;
  onPick: () => void;
  onBack: () => void;
}

export function DoneStep({ opened, outcome, onOpen, onPick, onBack }: Props): ReactElement {
  const { copyId, tally } = outcome;
  const format = useFormat();
  const job = useGuardedJob();
  const [undone, setUndone] = useState(false);
  const added = additions(tally, format);
  const otherSheets = opened.source.sheets.filter(({ name }) => name !== opened.draft.sheetName);
  const toLog = tally.wears > 0 && !undone;

  async function openSheet(sheet: (typeof otherSheets)[number]): Promise<void> {
    const draft = await job.run('Reading the sheet…', (_, onProgress) =>
      paced(draftOf(sheet), onProgress),
    );
    if (draft) onOpen({ ...opened, draft });
  }

  return (
    <Screen
      title="Import"
      back={{ label: 'Back', onPress: onBack }}
      footer={
        <Button
          label={toLog ? 'Open Wear Log' : 'Open Collection'}
          onPress={() => router.dismissTo(toLog ? '/wears' : '/')}
        />
      }
    >
      <UndoableResult
        copyId={copyId}
        title="Import complete"
        lines={[...(added ? [`${added} added`] : []), ...otherRows(tally, format)]}
        onUndone={() => setUndone(true)}
      />
      {job.progress && <JobProgress {...job.progress} />}
      {job.failure ? <Notice tone="error" message={job.failure} /> : null}
      <Column gap="xs">
        <SectionHeading title="Import more" />
        <View>
          {otherSheets.map((sheet) => (
            <ListRow
              key={sheet.name}
              icon="spreadsheet"
              label={sheet.name}
              detail="Another sheet of this workbook"
              onPress={() => openSheet(sheet)}
            />
          ))}
          <ListRow icon="folder" label="Another file or list" onPress={onPick} />
        </View>
      </Column>
    </Screen>
  );
}
