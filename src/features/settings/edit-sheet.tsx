import { useState, type ReactElement } from 'react';

import { useSubmit } from '@/components/use-submit';
import type { Store } from '@/store/db/store';
import { Button } from '@/ui/controls/button';
import { DiscardSheet } from '@/ui/dialogs/discard-sheet';
import { Field, type FieldProps } from '@/ui/fields/field';
import { Sheet } from '@/ui/sheet/sheet';

interface Props {
  title: string;
  initial: string;
  field: Pick<FieldProps, 'label' | 'hint' | 'unit' | 'inputMode' | 'autoCapitalize'>;
  /** Its refusal is shown beside the field. */
  save: (store: Store, text: string) => Promise<void>;
  onClose: () => void;
}

/** Changes one value, and asks before a changed text is dropped. */
export function EditSheet({ title, initial, field, save, onClose }: Props): ReactElement {
  const { submit, busy, failure } = useSubmit({ close: onClose });
  const [text, setText] = useState(initial);
  const [asking, setAsking] = useState(false);
  const changed = text.trim() !== '' && text.trim() !== initial;

  function close(): void {
    if (busy) return;
    if (changed) setAsking(true);
    else onClose();
  }

  return (
    <>
      <Sheet open={!asking} title={title} onClose={close}>
        <Field
          {...field}
          autoFocus
          selectTextOnFocus={!changed}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => submit(save, text)}
          error={failure?.message}
        />
        <Button label="Save" busy={busy} onPress={() => submit(save, text)} />
      </Sheet>
      <DiscardSheet open={asking} onDiscard={onClose} onKeep={() => setAsking(false)} />
    </>
  );
}
