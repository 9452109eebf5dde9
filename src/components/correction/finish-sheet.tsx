import { useState, type ReactElement } from 'react';

import { useSubmit } from '@/components/use-submit';
import { markFinished } from '@/store/fragrances/commands';
import type { FragranceSummary } from '@/store/ledger/summary';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';
import type { SheetState } from '@/ui/sheet/sheet';

import { SettleSwitch } from './settle-switch';

interface Props extends SheetState {
  fragrance: FragranceSummary;
  title?: string;
  message?: string;
  /** Off where the balance may be right, or a dose may be the mistake. */
  settleAtFirst?: boolean;
}

/** Marks a container finished, and offers to settle a balance that isn't zero. */
export function FinishSheet({
  fragrance,
  title,
  settleAtFirst = false,
  ...sheet
}: Props): ReactElement {
  const { id, name, tracked } = fragrance;
  const { submit, failure } = useSubmit({ close: sheet.onClose, done: 'Marked as finished' });
  const [settle, setSettle] = useState(settleAtFirst);
  return (
    <ConfirmSheet
      {...sheet}
      title={title ?? `Mark ${name} finished?`}
      confirmLabel="Mark finished"
      error={failure?.message}
      onConfirm={() => submit(markFinished, id, settle && tracked)}
    >
      <SettleSwitch stock={fragrance} value={settle} onChange={setSettle} />
    </ConfirmSheet>
  );
}
