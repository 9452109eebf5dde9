import type { ReactElement } from 'react';

import { FinishSheet } from '@/components/correction/finish-sheet';
import { isGone } from '@/components/fragrance/fragrance-words';
import { stockState } from '@/domain/amounts';
import { changeSprayRate, markFinished } from '@/store/fragrances/commands';
import type { Overview } from '@/store/journal/overview';
import { declineRate } from '@/store/journal/rate-offer';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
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

export function RateOffer({ fragrance, rateOffer }: Overview): ReactElement | null {
  const format = useFormat();
  const { run, failure } = useCommands();
  if (!rateOffer) return null;
  const { rate, sprays, used, levelId } = rateOffer;
  return (
    <Notice
      tone="success"
      title={`That is ${format.sprayRate(rate)} a spray. Use it?`}
      message={`By the level that you set, ${format.count(sprays, 'spray')} took ${format.ml(used)} ml. Wears already logged keep their amounts.`}
      actions={[
        {
          label: `Use ${format.sprayRate(rate)}`,
          onPress: () => void run(changeSprayRate, fragrance.id, rate),
        },
        {
          label: `Keep ${format.sprayRate(fragrance.sprayRate)}`,
          onPress: () => void run(declineRate, levelId),
        },
      ]}
    >
      <FieldError message={failure?.message} />
    </Notice>
  );
}
