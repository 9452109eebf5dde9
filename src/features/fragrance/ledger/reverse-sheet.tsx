import { useState, type ReactElement } from 'react';

import { BalanceChange } from '@/components/correction/balance-change';
import { useSubmit } from '@/components/use-submit';
import { negate } from '@/domain/amounts';
import { containerName } from '@/domain/ledger/corrections';
import type { LedgerRow } from '@/domain/ledger/ledger-view';
import { useToday } from '@/platform/use-clock';
import { reverseEntry } from '@/store/ledger/commands';
import { previewReversal } from '@/store/ledger/reversal';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';

import { entryWords } from './entry-words';

interface Props {
  row: LedgerRow;
  fragrance: FragranceSummary;
  onClose: () => void;
}

export function ReverseSheet({ row, fragrance, onClose }: Props): ReactElement {
  const format = useFormat();
  const { submit, failure } = useSubmit({ close: onClose, done: 'Reversed' });
  const preview = useLiveQuery(previewReversal, row);
  const [both, setBoth] = useState(true);
  const { title, day, change } = entryWords(row, format, useToday());
  const other = preview?.otherSide;

  const message = [
    `${title}, ${day}: ${change} ml.`,
    `It stays in the ledger, and a reversal of ${format.signedMl(negate(row.delta))} ml cancels it.`,
    row.kind === 'wear' && 'The wear stays in your log.',
  ];
  return (
    <ConfirmSheet
      open={preview !== undefined}
      title="Reverse this entry?"
      message={message.filter(Boolean).join(' ')}
      confirmLabel="Reverse entry"
      error={failure?.message}
      onConfirm={() => submit(reverseEntry, row.id, both)}
      onClose={onClose}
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
