import { useState, type ReactElement } from 'react';
import type { Store } from '@/store/store';
import { useCommands } from '@/store/use-commands';
import { Button } from '@/ui/button';
import { Field, type FieldProps } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

interface EditSheetProps {
  title: string;
  /** The text to start from; undefined keeps the sheet closed. */
  initial: string | undefined;
  field: Pick<FieldProps, 'label' | 'hint' | 'unit' | 'inputMode' | 'autoCapitalize'>;
  /** Its refusal is shown beside the field. */
  save: (store: Store, text: string) => Promise<void>;
  onClose: () => void;
}

/** Changes one value. */
export function EditSheet({ title, initial, ...form }: EditSheetProps): ReactElement {
  return (
    <Sheet open={initial !== undefined} title={title} onClose={form.onClose}>
      <EditForm initial={initial ?? ''} {...form} />
    </Sheet>
  );
}

function EditForm({
  initial,
  field,
  save,
  onClose,
}: Omit<EditSheetProps, 'title'> & { initial: string }): ReactElement {
  const { run, failure } = useCommands();
  const [text, setText] = useState(initial);
  const [busy, setBusy] = useState(false);

  async function submit(): Promise<void> {
    if (busy) return;
    setBusy(true);
    const { ok } = await run(save, text);
    setBusy(false);
    if (ok) onClose();
  }

  return (
    <>
      <Field
        {...field}
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={failure?.message}
      />
      <Button label="Save" busy={busy} onPress={submit} />
    </>
  );
}
