import { useState, type ReactElement } from 'react';

import { BalanceChange } from '@/components/correction/balance-change';
import { useLevelQuestion } from '@/components/correction/use-level-question';
import type { LedgerRow } from '@/domain/ledger/ledger-view';
import { useToday } from '@/platform/time/use-clock';
import { reverseEntry } from '@/store/ledger/commands';
import { previewReversal, type ReversedSide } from '@/store/ledger/reversal';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { useLiveQuery } from '@/store/react/use-live-query';
import { toast } from '@/ui/messages/toast';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';
import { Text } from '@/ui/text/text';

import { entryWords } from './entry-words';

function SideEffect({ side, label }: { side: ReversedSide; label: string }): ReactElement {
  const { name, tracked, before, after, asks, removed } = side;
  return (
    <>
      {tracked && <BalanceChange label={label} from={before} to={asks ? null : after} />}
      {asks && (
        <Text preset="meta">
          A level was set after this entry. You choose next whether it stays.
        </Text>
      )}
      {removed && <Text preset="meta">{`${name} held only this decant, and is removed.`}</Text>}
    </>
  );
}

interface Props {
  row: LedgerRow;
  onClose: () => void;
  /** The container went with the decant that made it. */
  onRemoved: () => void;
}

export function ReverseSheet({ row, onClose, onRemoved }: Props): ReactElement {
  const format = useFormat();
  const { run, failure } = useCommands();
  const { withAnswers, levelSheet } = useLevelQuestion();
  const sides = useLiveQuery(previewReversal, row.id);
  const [both, setBoth] = useState(true);
  const { title, day, change } = entryWords(row, format, useToday());
  const [own, other] = sides ?? [];

  async function reverse(): Promise<void> {
    if (!(await withAnswers(row.id, (chosen) => run(reverseEntry, row.id, both, chosen)))) return;
    onClose();
    if (own?.removed) onRemoved();
    toast('Reversed');
  }

  const message = [
    `${title}, ${day}: ${change} ml.`,
    !own?.removed && 'It stays in the ledger, and a reversal cancels it.',
    row.kind === 'wear' && 'The wear stays in your log.',
  ];
  return (
    <>
      <ConfirmSheet
        open={sides !== undefined}
        title="Reverse this entry?"
        message={message.filter(Boolean).join(' ')}
        confirmLabel="Reverse entry"
        error={failure?.message}
        onConfirm={reverse}
        onClose={onClose}
      >
        {own && <SideEffect side={own} label={other ? own.name : 'Balance'} />}
        {other && (
          <SwitchRow
            label="Correct the other container too"
            detail={both ? undefined : other.name}
            value={both}
            onChange={setBoth}
          />
        )}
        {other && both && <SideEffect side={other} label={other.name} />}
      </ConfirmSheet>
      {levelSheet}
    </>
  );
}
