import { useState, type ReactElement } from 'react';

import { negate } from '@/domain/amounts';
import { containerName } from '@/domain/corrections';
import type { LedgerRow } from '@/domain/ledger-view';
import { useToday } from '@/platform/use-clock';
import { reverseEntry } from '@/store/commands/ledger';
import { previewReversal } from '@/store/queries/reversal';
import type { FragranceSummary } from '@/store/queries/summary';
import { caughtUp } from '@/store/query-cache';
import { useFormat } from '@/store/settings-provider';
import { useCommands } from '@/store/use-commands';
import { useLiveQuery } from '@/store/use-live-query';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { toast } from '@/ui/toast';
import { SwitchRow } from '@/ui/toggle-row';

import { BalanceChange } from './balance-change';
import { entryWords } from './entry-words';

interface Props {
  open: boolean;
  row: LedgerRow;
  fragrance: FragranceSummary;
  onClose: () => void;
  onClosed: () => void;
}

export function ReverseSheet({ open, row, fragrance, onClose, onClosed }: Props): ReactElement {
  const format = useFormat();
  const { run, failure } = useCommands();
  const preview = useLiveQuery(previewReversal, row);
  const [both, setBoth] = useState(true);
  const { title, day, change } = entryWords(row, format, useToday());
  const other = preview?.otherSide;

  async function reverse(): Promise<void> {
    if (!(await run(reverseEntry, row.id, both)).ok) return;
    await caughtUp();
    onClose();
    toast('Reversed');
  }

  const message = [
    `${title}, ${day}: ${change} ml.`,
    `It stays in the ledger, and a reversal of ${format.signedMl(negate(row.delta))} ml cancels it.`,
    row.kind === 'wear' && 'The wear stays in your log.',
  ];
  return (
    <ConfirmSheet
      open={open && preview !== undefined}
      title="Reverse this entry?"
      message={message.filter(Boolean).join(' ')}
      confirmLabel="Reverse entry"
      error={failure?.message}
      onConfirm={reverse}
      onClose={onClose}
      onClosed={onClosed}
    >
      {preview && fragrance.tracked && (
        <BalanceChange
          label="Balance"
          from={fragrance.balance}
          to={fragrance.balance + preview.change}
        />
      )}
      {other && (
        <SwitchRow
          label="Correct the other container too"
          detail={`${format.signedMl(negate(other.entry.delta))} ml in ${containerName(other.fragrance)}`}
          value={both}
          onChange={setBoth}
        />
      )}
    </ConfirmSheet>
  );
}
