import { useRef, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '../controls/button';
import { Notice } from '../messages/notice';
import { Field } from '../fields/field';
import { Row } from '../layout/layout';
import { Sheet, type SheetState } from '../sheet/sheet';
import { Text } from '../text/text';

interface ConfirmSheetProps extends SheetState {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The word that must be typed first, such as REPLACE. */
  typedWord?: string;
  /** The owner closes the sheet. While a returned promise is pending, the button is busy. */
  onConfirm: () => unknown;
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  typedWord,
  onConfirm,
  error,
  children,
  onClose,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const [typed, setTyped] = useState('');
  if (typed && !sheet.open) setTyped('');
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const allowed = !typedWord || typed.trim() === typedWord;

  async function confirm(): Promise<void> {
    if (!allowed || running.current) return;
    running.current = true;
    setBusy(true);
    await Promise.resolve(onConfirm()).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  function close(): void {
    if (!running.current) onClose();
  }

  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <Row>
          <Button grow variant="tonal" label={cancelLabel} onPress={close} />
          <Button
            grow
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            disabled={!allowed}
            busy={busy}
            onPress={() => void confirm()}
          />
        </Row>
      }
    >
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
      {typedWord ? (
        <Field
          label={`Type ${typedWord} to confirm`}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={confirm}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ) : null}
      {error ? <Notice tone="error" message={error} /> : null}
    </Sheet>
  );
}
