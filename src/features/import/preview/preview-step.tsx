import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { KeepLevelsSwitch } from '@/components/jobs/keep-levels-switch';
import { useGuardedJob } from '@/components/jobs/use-guarded-job';
import { excerpt, type Problem } from '@/domain/import/findings';
import { tallyOf } from '@/domain/import/plan/plan';
import type { Row } from '@/domain/import/row';
import type { ImportDraft } from '@/domain/import/rows/draft';
import { importSheet, type ImportOutcome } from '@/store/import/commands';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { Segmented } from '@/ui/controls/segmented';
import { Column } from '@/ui/layout/layout';
import { List, type ListRef } from '@/ui/list/list';
import { Screen } from '@/ui/screen/screen';
import { size, space } from '@/ui/theme/tokens';

import { useFirstRows } from '../use-first-rows';
import { MendSheet } from './mend-sheet';
import { PreviewFooter } from './preview-footer';
import { itemsOfRows, type PreviewItem, type PreviewTab } from './preview-items';
import { PreviewRow } from './preview-row';
import { PreviewSummary } from './preview-summary';
import type { PreviewState } from './use-preview';

function rowFinder(rows: Row[] = []): (number: number) => Row {
  const byNumber = new Map(rows.map((row) => [row.number, row]));
  return (number) => byNumber.get(number)!;
}

/** Enough of a row to know it by. */
function typedName({ layout }: ImportDraft, { cells }: Row): string {
  const name = cells[layout.roles.indexOf('name')] || cells.filter(Boolean).slice(0, 3).join(', ');
  return excerpt(name);
}

function houseOf(item: PreviewItem | null): string | undefined {
  if (item?.type === 'fragrance') return item.fragrance.draft.house;
  return item?.type === 'wear' ? item.wear.layers[0]!.fragrance.house : undefined;
}

const TAB_LABELS: Record<PreviewTab, string> = {
  added: 'New',
  changed: 'Changed',
  problems: 'To check',
  present: 'Already here',
};
const TABS = Object.keys(TAB_LABELS) as PreviewTab[];

interface Props extends PreviewState {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
  onMatchNames: () => void;
  onImported: (outcome: ImportOutcome) => void;
  onBack: () => void;
}

export function PreviewStep({
  draft,
  preview,
  progress,
  failure,
  onChange,
  onMatchNames,
  onImported,
  onBack,
}: Props): ReactElement {
  const format = useFormat();
  const job = useGuardedJob();
  const list = useRef<ListRef>(null);
  const [chosenTab, setTab] = useState<PreviewTab>('added');
  const [keepLevels, setKeepLevels] = useState(true);
  const [mending, setMending] = useState<PreviewItem | null>(null);
  /** The note whose rows are shown in place of the lists. */
  const [note, setNote] = useState<Problem | null>(null);
  const [insisting, setInsisting] = useState(false);

  const plan = preview?.plan;
  const items = preview?.items;
  const tally = plan && tallyOf(plan, draft.answers);
  const rowOf = useMemo(() => rowFinder(plan?.rows), [plan]);
  const tabs = TABS.filter((name) => items?.[name].length);
  const tab = tabs.includes(chosenTab) ? chosenTab : tabs[0];
  const noted = useMemo(() => items && note?.rows && itemsOfRows(items, note.rows), [items, note]);
  const { rows, paging } = useFirstRows(noted ?? (tab && items?.[tab]));
  const about = plan?.problems.filter(
    ({ row, rows }) => mending && (rows ?? [row]).includes(mending.row),
  );

  function change(changes: Partial<ImportDraft>): void {
    if (!job.progress) onChange({ ...draft, ...changes });
  }

  function mend(row: number, cells: string[] | null | undefined, addAnyway = false): void {
    const anyway = addAnyway ? [...draft.anyway, row] : draft.anyway;
    change({ anyway, mends: cells === undefined ? draft.mends : { ...draft.mends, [row]: cells } });
  }

  async function importRows(): Promise<void> {
    if (tally?.unanswered) {
      setNote(null);
      setInsisting(true);
      return list.current?.scrollToTop();
    }
    const outcome = await job.run('Importing…', (store, onProgress) =>
      importSheet(store, draft, { keepLevels, previewed: preview ?? undefined, onProgress }),
    );
    if (outcome) onImported(outcome);
  }

  const footer = (
    <PreviewFooter
      tally={tally}
      reading={progress}
      importing={job.progress}
      failure={failure ?? job.failure}
      insisting={insisting}
      onlyChoices={preview?.onlyChoices ?? false}
      onImport={importRows}
    />
  );

  const noteHeader = note && (
    <Column gap="sm" style={styles.header}>
      <Notice message={note.message} />
      <Button variant="tonal" label="Show all rows" onPress={() => setNote(null)} />
    </Column>
  );

  const header = preview && tally && items && (
    <Column gap="lg" style={styles.header}>
      <PreviewSummary
        plan={preview.plan}
        tally={tally}
        answers={draft.answers}
        insisting={insisting}
        rowOf={rowOf}
        onAnswer={(id, value) => change({ answers: { ...draft.answers, [id]: value } })}
        onOpenNames={() => !job.progress && onMatchNames()}
        onOpenNote={(opened) => {
          setNote(opened);
          list.current?.scrollToTop();
        }}
      />
      <KeepLevelsSwitch count={preview.levelsReached} value={keepLevels} onChange={setKeepLevels} />
      {tab && tabs.join() !== 'added' && (
        <Segmented
          label="Rows to show"
          options={tabs.map((value) => ({
            value,
            label: `${TAB_LABELS[value]} (${format.number(items[value].length)})`,
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
    </Column>
  );

  return (
    <Screen
      title="Preview"
      back={{ label: 'Columns', onPress: onBack }}
      scroll={false}
      footer={footer}
    >
      {items && (
        <List
          ref={list}
          items={rows}
          paging={paging}
          keyOf={keyOf}
          getItemType={typeOf}
          rowHeight={size.collectionRow}
          header={noteHeader ?? header}
          renderItem={(item) => (
            <PreviewRow
              item={item}
              typedName={item.type === 'problem' ? typedName(draft, rowOf(item.row)) : ''}
              onPress={() => setMending(item)}
            />
          )}
        />
      )}
      <MendSheet
        draft={draft}
        row={mending && rowOf(mending.row)}
        records={items && mending ? itemsOfRows(items, [mending.row]).length : 0}
        messages={about?.map(({ message }) => message) ?? []}
        house={houseOf(mending)}
        onMend={mend}
        onAddAnyway={
          mending?.type === 'present' ? (row, cells) => mend(row, cells, true) : undefined
        }
        onClose={() => setMending(null)}
      />
    </Screen>
  );
}

function keyOf({ key }: PreviewItem): string {
  return key;
}

function typeOf({ type }: PreviewItem): string {
  return type;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.margin, paddingVertical: space.sm },
});
