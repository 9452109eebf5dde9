import { useState, type ReactElement } from 'react';

import { foldEdits, type LedgerLine, type LedgerRow } from '@/domain/ledger/ledger-view';
import { toggled } from '@/lib/options';
import type { Paging } from '@/lib/paging';
import { useToday } from '@/platform/time/use-clock';
import type { FragranceSummary } from '@/store/ledger/summary';
import { List } from '@/ui/list/list';
import { size } from '@/ui/theme/tokens';

import { EditsLine, EntryLine, LedgerHeading } from './ledger-lines';
import { ReverseSheet } from './reverse-sheet';

interface Props {
  /** Without this, only the header is drawn. */
  shown: boolean;
  rows: LedgerRow[] | undefined;
  fragrance: FragranceSummary;
  /** Scrolls away above the ledger. */
  header: ReactElement;
  paging: Paging;
  /** Reversing the decant that made the container has removed it. */
  onRemoved: () => void;
}

/** An unfolded line is followed by its entries, each a row of the list. */
function visibleLines(rows: LedgerRow[], unfolded: readonly string[]): LedgerLine[] {
  return foldEdits(rows).flatMap((line) =>
    line.type === 'edits' && unfolded.includes(line.key)
      ? [line, ...line.rows.map((row) => ({ type: 'entry' as const, key: row.id, row }))]
      : line,
  );
}

// A folded line has the key of its first entry, so the type tells them apart.
const keyOf = (line: LedgerLine): string => line.type + line.key;

function looksTheSame(a: LedgerLine, b: LedgerLine): boolean {
  if (a.type === 'edits')
    return b.type === 'edits' && a.key === b.key && a.rows.length === b.rows.length;
  return b.type === 'entry' && a.row === b.row;
}

export function Ledger({ shown, rows, fragrance, header, paging, onRemoved }: Props): ReactElement {
  const today = useToday();
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const [reversing, reverse] = useState<LedgerRow>();
  const look = { today, tracked: fragrance.tracked };

  const renderLine = (line: LedgerLine): ReactElement =>
    line.type === 'entry' ? (
      <EntryLine {...look} row={line.row} onReverse={reverse} />
    ) : (
      <EditsLine
        {...look}
        rows={line.rows}
        unfolded={unfolded.includes(line.key)}
        onToggle={() => setUnfolded((keys) => toggled(keys, line.key))}
      />
    );

  return (
    <>
      <List
        items={shown ? rows && visibleLines(rows, unfolded) : []}
        keyOf={keyOf}
        getItemType={(line) => line.type}
        itemsAreEqual={looksTheSame}
        renderItem={renderLine}
        rowHeight={size.ledgerRow + 1}
        paging={paging}
        header={
          <>
            {header}
            {shown && <LedgerHeading {...look} />}
          </>
        }
      />
      {reversing && (
        <ReverseSheet row={reversing} onClose={() => reverse(undefined)} onRemoved={onRemoved} />
      )}
    </>
  );
}
