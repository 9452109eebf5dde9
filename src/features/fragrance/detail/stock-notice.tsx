import type { ReactElement } from 'react';

import { FinishSheet } from '@/components/correction/finish-sheet';
import { isGone } from '@/components/fragrance/fragrance-words';
import { stockState } from '@/domain/amounts';
import { markFinished } from '@/store/fragrances/commands';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useCommands } from '@/store/react/use-commands';
import { FieldError } from '@/ui/controls/labelled';
import { Notice } from '@/ui/messages/notice';
import { useSheet } from '@/ui/sheet/sheet';

interface Props {
  fragrance: FragranceSummary;
  onCorrect: () => void;
  onEdit: () => void;
}

/** What to do about a balance that is unknown, used up or below zero. What is gone needs nothing. */
export function StockNotice({ fragrance, onCorrect, onEdit }: Props): ReactElement | null {
  const { run, failure } = useCommands();
  const state = stockState(fragrance);
  const sheet = useSheet();
  if (isGone(fragrance) || state === 'fine' || state === 'low') return null;

  if (state !== 'untracked') {
    const belowZero = state === 'negative';
    const finish = {
      label: 'Mark finished',
      onPress: belowZero ? sheet.open : () => void run(markFinished, fragrance.id, false),
    };
    return (
      <>
        <Notice
          tone={belowZero ? 'warning' : 'info'}
          message={
            belowZero
              ? 'The balance is below zero: more has been taken out than the container held.'
              : 'Nothing is left in this one.'
          }
          actions={belowZero ? [{ label: 'Add correction', onPress: onCorrect }, finish] : [finish]}
        >
          <FieldError message={failure?.message} />
        </Notice>
        <FinishSheet {...sheet.props} fragrance={fragrance} settleAtFirst />
      </>
    );
  }
  return fragrance.size === null ? (
    <Notice
      message="To see how much is left, enter its size and level."
      actions={[{ label: 'Enter size', onPress: onEdit }]}
    />
  ) : (
    <Notice
      message="To see how much is left, enter its level."
      actions={[{ label: 'Set level', onPress: onCorrect }]}
    />
  );
}
