import { router, usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Steps } from '@/components/navigation/steps';
import { useGoBack } from '@/components/navigation/use-go-back';
import { useLeaveGuard } from '@/components/navigation/use-leave-guard';
import type { ImportDraft } from '@/domain/import/rows/draft';
import type { ImportOutcome } from '@/store/import/commands';
import { useDataset } from '@/store/import/use-dataset';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';

import { ColumnsStep } from './columns/columns-step';
import { DoneStep } from './done-step';
import { NamesStep } from './names-step';
import type { OpenedFile } from './opened-file';
import { PreviewStep } from './preview/preview-step';
import { usePreview } from './preview/use-preview';
import { PasteStep } from './source/paste-step';
import { PickStep } from './source/pick-step';

const toColumns = (): void => router.navigate('/import/columns');

export function ImportFlow(): ReactElement {
  const back = useGoBack('/');
  const path = usePathname();
  const [pasted, setPasted] = useState('');
  const [opened, setOpened] = useState<OpenedFile | null>(null);
  /** The person has set columns, answered or mended rows, and has not imported them yet. */
  const [worked, setWorked] = useState(false);
  const [replacement, setReplacement] = useState<OpenedFile | null>(null);
  const [done, setDone] = useState<{ opened: OpenedFile; outcome: ImportOutcome } | null>(null);
  const guard = useLeaveGuard(worked || pasted.trim() !== '');

  const readData = useDataset(path === '/import/columns');
  const previewing = path === '/import/preview' || path === '/import/names';
  const previewState = usePreview(previewing && opened ? opened.draft : null, readData);
  const plan = previewState.preview?.plan;

  function startOn(rows: OpenedFile): void {
    setOpened(rows);
    setWorked(false);
    setReplacement(null);
    if (path !== '/import/columns') toColumns();
  }

  /** Other rows, or the same ones read in another way: what was said about the last can't hold. */
  function open(rows: OpenedFile): void {
    if (!worked) startOn(rows);
    else if (rows.text !== undefined && rows.text === opened?.text) toColumns();
    else setReplacement(rows);
  }

  function change(draft: ImportDraft): void {
    setOpened({ ...opened!, draft });
    setWorked(true);
  }

  function finish(outcome: ImportOutcome): void {
    setDone({ opened: opened!, outcome });
    setWorked(false);
    setPasted('');
    router.dismissAll();
    router.replace('/import/done');
  }

  const steps = {
    index: (
      <PickStep
        unfinished={worked ? opened : null}
        onContinue={toColumns}
        onOpen={open}
        onPaste={() => router.navigate('/import/paste')}
        onBack={back}
      />
    ),
    paste: <PasteStep text={pasted} onChangeText={setPasted} onOpen={open} onBack={back} />,
    columns: opened && (
      <ColumnsStep
        opened={opened}
        onReopen={open}
        onChange={change}
        onPreview={() => router.navigate('/import/preview')}
        onBack={back}
      />
    ),
    preview: opened && (
      <PreviewStep
        {...previewState}
        draft={opened.draft}
        onChange={change}
        onMatchNames={() => router.navigate('/import/names')}
        onImported={finish}
        onBack={back}
      />
    ),
    names: opened && (
      <NamesStep
        names={plan?.openNames ?? []}
        onChoose={(chosen) =>
          change({ ...opened.draft, targets: { ...opened.draft.targets, ...chosen } })
        }
        onBack={back}
      />
    ),
    done: done && (
      <DoneStep {...done} onOpen={open} onPick={() => router.replace('/import')} onBack={back} />
    ),
  };

  return (
    <>
      <Steps start="/import" steps={steps} />
      <ConfirmSheet
        open={replacement !== null}
        title="Start over?"
        message="The columns, answers and mends that you set for the earlier rows will be dropped."
        cancelLabel="Keep them"
        confirmLabel="Start over"
        danger
        onConfirm={() => replacement && startOn(replacement)}
        onClose={() => setReplacement(null)}
      />
      {guard.sheet}
    </>
  );
}
