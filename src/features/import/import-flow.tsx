import { useState, type ReactElement } from 'react';

import { useGoBack } from '@/components/navigation/use-go-back';
import { useLeaveGuard } from '@/components/navigation/use-leave-guard';
import type { ImportDraft } from '@/domain/import/rows/draft';
import type { ImportOutcome } from '@/store/import/commands';

import { ColumnsStep } from './columns/columns-step';
import { DoneStep } from './done-step';
import type { OpenedFile } from './opened-file';
import { PreviewStep } from './preview/preview-step';
import { PasteStep } from './source/paste-step';
import { PickStep } from './source/pick-step';
import { useDataset } from './use-dataset';

type Step =
  | { name: 'pick' | 'paste' }
  | { name: 'columns' | 'preview'; opened: OpenedFile }
  | { name: 'done'; opened: OpenedFile; outcome: ImportOutcome };

export function ImportFlow(): ReactElement {
  const leave = useGoBack('/');
  const [step, setStep] = useState<Step>({ name: 'pick' });
  const [pasted, setPasted] = useState('');
  const readData = useDataset(step.name === 'columns');
  const mended = step.name === 'preview' && Object.keys(step.opened.draft.mends).length > 0;
  const guard = useLeaveGuard(mended || pasted.trim() !== '');
  const pick = (): void => setStep({ name: 'pick' });
  const paste = (): void => setStep({ name: 'paste' });
  const check = (opened: OpenedFile): void => setStep({ name: 'columns', opened });

  function finish(opened: OpenedFile, outcome: ImportOutcome): void {
    setPasted('');
    setStep({ name: 'done', opened, outcome });
  }

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'pick':
        return <PickStep onOpen={check} onPaste={paste} onBack={leave} />;
      case 'paste':
        return <PasteStep text={pasted} onChangeText={setPasted} onOpen={check} onBack={pick} />;
      case 'columns':
        return (
          <ColumnsStep
            opened={step.opened}
            onChange={check}
            onPreview={() => setStep({ ...step, name: 'preview' })}
            onBack={step.opened.file ? pick : paste}
          />
        );
      case 'preview':
        return (
          <PreviewStep
            draft={step.opened.draft}
            readData={readData}
            onChange={(draft: ImportDraft) =>
              setStep({ ...step, opened: { ...step.opened, draft } })
            }
            onImported={(outcome) => finish(step.opened, outcome)}
            onBack={() => check(step.opened)}
          />
        );
      case 'done':
        return (
          <DoneStep
            opened={step.opened}
            outcome={step.outcome}
            onOpen={check}
            onPick={pick}
            onBack={leave}
          />
        );
    }
  }

  return (
    <>
      {renderStep()}
      {guard.sheet}
    </>
  );
}
