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
}

/** Whether marking it finished has anything to offer. */
export function canSettle({ tracked, balance }: FragranceSummary): boolean {
  return tracked && balance !== 0;
}

export function FinishSheet({ fragrance, title, ...sheet }: Props): ReactElement {
  const { id, name, balance } = fragrance;
  const { submit, failure } = useSubmit({ close: sheet.onClose, done: 'Marked as finished' });
  const [chosen, setChosen] = useState(true);
  const settle = chosen && canSettle(fragrance);
  return (
    <ConfirmSheet
      {...sheet}
      title={title ?? `Mark ${name} finished?`}
      confirmLabel="Mark finished"
      error={failure?.message}
      onConfirm={() => submit(markFinished, id, settle)}
    >
      {canSettle(fragrance) && (
        <>
          <SwitchRow label="Set the balance to zero" value={chosen} onChange={setChosen} />
          <BalanceChange label="Balance" from={balance} to={settle ? 0 : null} />
        </>
      )}
    </ConfirmSheet>
  );
}
