import { useState, type ReactElement } from 'react';

import type { Store } from '@/store/db/store';
import { useCommands } from '@/store/react/use-commands';
import { Button } from '@/ui/controls/button';
import { DiscardSheet } from '@/ui/dialogs/discard-sheet';
import { Field, type FieldProps } from '@/ui/fields/field';
import { Sheet } from '@/ui/sheet/sheet';

interface EditSheetProps {
  title: string;
  /** The text to start from; undefined keeps the sheet closed. */
  initial: string | undefined;
  field: Pick<FieldProps, 'label' | 'hint' | 'unit' | 'inputMode' | 'autoCapitalize'>;
  /** Its refusal is shown beside the field. */
  save: (store: Store, text: string) => Promise<void>;
  onClose: () => void;
}

/** Changes one value, and asks before a changed text is dropped. */
export function EditSheet({ title, initial, field, save, onClose }: EditSheetProps): ReactElement {
  const { run } = useCommands();
  // Held out here, since the sheet makes way for the question.
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const [step, setStep] = useState<'editing' | 'saving' | 'asking'>('editing');
  const text = typed ?? initial ?? '';
  const changed = text.trim() !== '' && text.trim() !== initial;

  function finish(): void {
    onClose();
    setTyped(undefined);
    setError(undefined);
    setStep('editing');
  }

  function close(): void {
    if (step === 'saving') return;
    if (changed) setStep('asking');
    else finish();
  }

  async function submit(): Promise<void> {
    if (step === 'saving') return;
    setStep('saving');
    const attempt = await run(save, text);
    if (attempt.ok) return finish();
    setError(attempt.message);
    setStep('editing');
  }

  return (
    <>
      <Sheet open={initial !== undefined && step !== 'asking'} title={title} onClose={close}>
        <Field
          {...field}
          autoFocus
          selectTextOnFocus={!changed}
          value={text}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          error={error}
        />
        <Button label="Save" busy={step === 'saving'} onPress={submit} />
      </Sheet>
      <DiscardSheet open={step === 'asking'} onDiscard={finish} onKeep={() => setStep('editing')} />
    </>
  );
}
