import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { JobProgress } from '@/components/jobs/job-progress';
import { chooseFile } from '@/components/jobs/picking';
import { useGuardedJob } from '@/components/jobs/use-guarded-job';
import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@/domain/import/limits';
import { useCommands } from '@/store/react/use-commands';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { Icon, type IconName } from '@/ui/graphics/icon';
import { Vessel } from '@/ui/graphics/vessel';
import { Card, Column, Row } from '@/ui/layout/layout';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';
import { useColors } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { openPicked, type OpenedFile } from '../opened-file';

const GRID = 'M1 19h82M1 37h82M1 55h82M32 1v72M62 1v72';
const WRITING = 'M8 28h16M39 28h15M69 28h7M8 46h12M39 46h11M69 46h5M8 64h17M39 64h14M69 64h7';

/** A spreadsheet that becomes a shelf. */
function SheetPicture(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={84} height={74} fill="none">
        <Path d="M1 19V9a8 8 0 0 1 8-8h66a8 8 0 0 1 8 8v10Z" fill={colors.selected} />
        <Path d={GRID} stroke={colors.border} />
        <Rect x={1} y={1} width={82} height={72} rx={8} stroke={colors.outline} strokeWidth={1.5} />
        <Path d={WRITING} stroke={colors.liquid} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
      <Icon name="arrowRight" tone="outline" />
      <View style={styles.collection}>
        <Vessel format="bottle" level={0.8} height={76} />
        <Vessel format="decant" level={0.55} height={60} />
        <Vessel format="sample" level={0.9} height={48} />
      </View>
    </View>
  );
}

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
  /** Rows that the person has worked on, and then stepped back from. */
  unfinished: OpenedFile | null;
  onContinue: () => void;
  onOpen: (opened: OpenedFile) => void;
  onPaste: () => void;
  onBack: () => void;
}

export function PickStep({ unfinished, onContinue, onOpen, onPaste, onBack }: Props): ReactElement {
  const picker = useCommands();
  const job = useGuardedJob();

  async function choose(): Promise<void> {
    const picked = await picker.run(() =>
      chooseFile({ maxBytes: MAX_FILE_BYTES, tooLarge: FILE_TOO_LARGE }),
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
      {unfinished && (
        <Notice
          title={unfinished.file?.name ?? 'Pasted list'}
          message="Not imported yet. Your columns, answers and mends are kept."
          actions={[{ label: 'Continue', onPress: onContinue }]}
        />
      )}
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
  picture: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: space.lg,
  },
  collection: { flexDirection: 'row', alignItems: 'flex-end' },
});
