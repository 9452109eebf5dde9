import { useState, type ReactElement } from 'react';

import { useSubmit } from '@/components/use-submit';
import type { Amount } from '@/domain/model';
import { markFinished } from '@/store/fragrances/commands';
import type { FragranceSummary } from '@/store/ledger/summary';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';
import type { SheetState } from '@/ui/sheet/sheet';

import { BalanceChange } from './balance-change';

interface SettleProps {
  stock: { balance: Amount; tracked: boolean };
  value: boolean;
  onChange: (settle: boolean) => void;
}

/** The offer that goes with marking a container finished, unless there is nothing to settle. */
export function SettleSwitch({ stock, ...choice }: SettleProps): ReactElement | null {
  if (!stock.tracked || stock.balance === 0) return null;
  return (
    <>
      <SwitchRow {...choice} label="Set the balance to zero" />
      <BalanceChange label="Balance" from={stock.balance} to={choice.value ? 0 : null} />
    </>
  );
}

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
