import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobProgress } from '@/components/jobs/job-progress';
import { useLongJob } from '@/components/jobs/use-long-job';
import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@/domain/import/limits';
import { pickFile } from '@/platform/files';
import { useCommands } from '@/store/react/use-commands';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/controls/notice';
import { Icon, type IconName } from '@/ui/graphics/icon';
import { Card, Column, Row } from '@/ui/layout/layout';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';

import { openPicked, type OpenedFile } from '../opened-file';
import { SheetPicture } from '../sheet-picture';

const POINTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'spreadsheet',
    title: 'As you keep it',
    text: 'An .xlsx or CSV file, Parfumo’s export, or a plain list. No template is needed.',
  },
  {
    icon: 'log',
    title: 'Wear history too',
    text: 'Import the collection first, so that each wear finds its bottle.',
  },
  {
    icon: 'lock',
    title: 'Read on this device',
    text: 'You see every row before it is added, and can undo the import.',
  },
];

interface Props {
  onOpen: (opened: OpenedFile) => void;
  onPaste: () => void;
  onBack: () => void;
}

export function PickStep({ onOpen, onPaste, onBack }: Props): ReactElement {
  const picker = useCommands();
  const job = useLongJob();

  async function choose(): Promise<void> {
    const picked = await picker.run(() =>
      pickFile({ maxBytes: MAX_FILE_BYTES, tooLarge: FILE_TOO_LARGE }),
    );
    const file = picked.ok && picked.result;
    const opened =
      file && (await job.run('Reading the file…', (_, onProgress) => openPicked(file, onProgress)));
    if (opened) onOpen(opened);
  }

  const failure = picker.failure?.message ?? job.failure;
  const footer = (
    <>
      {failure ? <Notice tone="error" message={failure} /> : null}
      {job.progress && <JobProgress {...job.progress} />}
      <Row>
        <Button
          grow
          variant="tonal"
          icon="paste"
          label="Paste a list"
          disabled={!!job.progress}
          onPress={onPaste}
        />
        <Button grow icon="folder" label="Choose a file" busy={!!job.progress} onPress={choose} />
      </Row>
    </>
  );

  return (
    <Screen title="Import" back={{ label: 'Back', onPress: onBack }} footer={footer}>
      <Card>
        <SheetPicture />
      </Card>
      <Column gap="margin">
        {POINTS.map(({ icon, title, text }) => (
          <Row key={title} gap="lg" wrap={false} style={styles.point}>
            <Icon name={icon} size={22} tone="accent" />
            <View style={styles.words}>
              <Text preset="name">{title}</Text>
              <Text preset="callout" tone="secondary">
                {text}
              </Text>
            </View>
          </Row>
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
});
