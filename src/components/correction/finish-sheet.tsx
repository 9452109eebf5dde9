import { useState, type ReactElement } from 'react';

import { useSubmit } from '@/components/use-submit';
import { markFinished } from '@/store/fragrances/commands';
import type { FragranceSummary } from '@/store/ledger/summary';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';
import type { SheetState } from '@/ui/sheet/sheet';

import { BalanceChange } from './balance-change';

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
  const { id, name, balance, tracked } = fragrance;
  const { submit, failure } = useSubmit({ close: sheet.onClose, done: 'Marked as finished' });
  const [chosen, setChosen] = useState(settleAtFirst);
  const canSettle = tracked && balance !== 0;
  const settle = chosen && canSettle;
  return (
    <ConfirmSheet
      {...sheet}
      title={title ?? `Mark ${name} finished?`}
      confirmLabel="Mark finished"
      error={failure?.message}
      onConfirm={() => submit(markFinished, id, settle)}
    >
      {canSettle && (
        <>
          <SwitchRow label="Set the balance to zero" value={chosen} onChange={setChosen} />
          <BalanceChange label="Balance" from={balance} to={settle ? 0 : null} />
        </>
      )}
    </ConfirmSheet>
  );
}
