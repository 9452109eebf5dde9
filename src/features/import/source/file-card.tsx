import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobProgress } from '@/components/jobs/job-progress';
import { useGuardedJob } from '@/components/jobs/use-guarded-job';
import { ENCODING_LABELS, tellingWords } from '@/domain/import/files/encoding';
import { quoted } from '@/domain/import/findings';
import type { Sheet } from '@/domain/import/row';
import { draftOf } from '@/domain/import/rows/draft';
import type { OnProgress } from '@/lib/progress';
import { paced } from '@/lib/work';
import { useFormat } from '@/store/react/settings-provider';
import { ListRow } from '@/ui/controls/list-row';
import { Notice } from '@/ui/messages/notice';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { MenuSheet } from '@/ui/dialogs/menu-sheet';
import { Card, Divider, Row } from '@/ui/layout/layout';
import { IconDisc } from '@/ui/screen/empty-state';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

import { openPicked, type OpenedFile } from '../opened-file';

export type FileMenu = 'sheet' | 'encoding' | null;

interface Props {
  menu: FileMenu;
  onMenu: (menu: FileMenu) => void;
  opened: OpenedFile;
  onChange: (opened: OpenedFile) => void;
}

/** The file, and how it was read. */
export function FileCard({ opened, onChange, menu, onMenu }: Props): ReactElement {
  const { file, source, draft } = opened;
  const { encoding, sheets } = source;
  const format = useFormat();
  const job = useGuardedJob();

  async function reopen(open: (onProgress: OnProgress) => Promise<OpenedFile>): Promise<void> {
    const reopened = await job.run('Reading the file…', (_, onProgress) => open(onProgress));
    if (reopened) onChange(reopened);
  }

  function readSheet(sheet: Sheet, hasHeadings?: boolean): void {
    void reopen(async (onProgress) => ({
      file,
      source,
      draft: await paced(draftOf(sheet, hasHeadings), onProgress),
    }));
  }

  return (
    <>
      <Card style={styles.card}>
        <Row gap="md" wrap={false} style={styles.file}>
          <IconDisc icon={file ? 'spreadsheet' : 'paste'} />
          <View style={styles.words}>
            <Text preset="name">{file?.name ?? 'Pasted list'}</Text>
            <Text preset="meta">
              {format.count(draft.table.rows.filter(({ aside }) => !aside).length, 'row')}
            </Text>
          </View>
        </Row>
        <Divider />
        {sheets.length > 1 && (
          <ListRow label="Sheet" value={draft.sheetName} onPress={() => onMenu('sheet')} />
        )}
        {encoding && (
          <ListRow
            label={`Read as ${ENCODING_LABELS[encoding.name] ?? encoding.name}`}
            detail={`Change the encoding if ${quoted(tellingWords(encoding))} looks wrong.`}
            onPress={() => onMenu('encoding')}
          />
        )}
        <SwitchRow
          label="Columns have headings"
          value={draft.table.hasHeadings}
          onChange={(hasHeadings) =>
            readSheet(
              sheets.find(({ name }) => name === draft.sheetName)!,
              hasHeadings,
            )
          }
        />
      </Card>
      {job.progress && <JobProgress {...job.progress} />}
      {job.failure ? <Notice tone="error" message={job.failure} /> : null}
      <MenuSheet
        open={menu === 'sheet'}
        title="Sheet"
        onClose={() => onMenu(null)}
        items={sheets.map((sheet) => ({
          label: sheet.name,
          selected: sheet.name === draft.sheetName,
          onPress: () => readSheet(sheet),
        }))}
      />
      <MenuSheet
        open={menu === 'encoding'}
        title="Which reads right?"
        onClose={() => onMenu(null)}
        items={Object.entries<string>(encoding ? ENCODING_LABELS : {}).map(([name, label]) => ({
          label,
          detail: tellingWords({ ...encoding!, name }),
          selected: name === encoding?.name && !encoding.unsure,
          onPress: () => void reopen((onProgress) => openPicked(file!, onProgress, name)),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  file: { paddingBottom: space.md },
  words: { flex: 1 },
});
