import type { ReactElement } from 'react';

import { ConfirmSheet } from './confirm-sheet';

interface DiscardSheetProps {
  open: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

/** The question before typed text is dropped. Closing it in any way keeps the text. */
export function DiscardSheet({ open, onDiscard, onKeep }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      open={open}
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      danger
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
