import type { ReactElement } from 'react';

import { isGone } from '@/components/fragrance/fragrance-words';
import { stockState } from '@/domain/amounts';
import { changeStatus } from '@/store/fragrances/commands';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useCommands } from '@/store/react/use-commands';
import { FieldError } from '@/ui/controls/labelled';
import { Notice } from '@/ui/controls/notice';

interface Props {
  fragrance: FragranceSummary;
  onCorrect: () => void;
  onEdit: () => void;
}

/** What to do about a balance that is unknown, used up or below zero. */
export function StockNotice({ fragrance, onCorrect, onEdit }: Props): ReactElement | null {
  const { run, failure } = useCommands();
  const state = stockState(fragrance);
  const gone = isGone(fragrance);
  const finish = {
    label: 'Mark finished',
    onPress: () => void run(changeStatus, [fragrance.id], 'finished'),
  };
  const correct = { label: 'Add correction', onPress: onCorrect };

  if (state === 'negative' || (state === 'empty' && !gone)) {
    const belowZero = state === 'negative';
    return (
      <Notice
        tone={belowZero ? 'warning' : 'info'}
        message={
          belowZero
            ? 'The balance is below zero: more has been taken out than the container held.'
            : 'Nothing is left in this one.'
        }
        actions={[...(belowZero ? [correct] : []), ...(gone ? [] : [finish])]}
      >
        <FieldError message={failure?.message} />
      </Notice>
    );
  }
  if (gone || state !== 'untracked') return null;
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
