import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Amount } from '@/domain/model';
import { markFinished } from '@/store/fragrances/commands';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useCommands } from '@/store/react/use-commands';
import { FieldError } from '@/ui/controls/labelled';
import { Notice } from '@/ui/messages/notice';
import { toast } from '@/ui/messages/toast';
import { useSheet } from '@/ui/sheet/sheet';

import { CorrectionSheet } from '../correction/correction-sheet';
import { FinishSheet, SettleSwitch } from '../correction/finish-sheet';
import { isGone } from '../fragrance/fragrance-words';

export interface Finishing {
  chosen: boolean;
  onChange: (chosen: boolean) => void;
  settle: boolean;
  onSettle: (settle: boolean) => void;
}

interface Props {
  fragrance: FragranceSummary;
  /** The balance with the wear taken out, whether or not it is saved yet. */
  left: Amount;
  /** In a form, finishing is a choice that waits for Save. Without this it is written at once. */
  finishing?: Finishing;
  style?: StyleProp<ViewStyle>;
}

/** Shown only where a wear uses up a container that is owned, or takes it below zero. */
export function EmptiedNotice({ fragrance, left, finishing, style }: Props): ReactElement {
  const { run, failure } = useCommands();
  const [correcting, setCorrecting] = useState(false);
  const finishSheet = useSheet();
  const { id, name, tracked } = fragrance;
  const belowZero = left < 0;

  async function finish(): Promise<void> {
    if (finishing) finishing.onChange(true);
    else if (belowZero) finishSheet.open();
    else if ((await run(markFinished, id, false)).ok) toast('Marked as finished');
  }

  const chosen = finishing?.chosen;
  const finishAction = chosen
    ? { label: 'Keep as owned', onPress: () => finishing.onChange(false) }
    : { label: 'Mark finished', onPress: finish };
  const effect = belowZero ? `This wear takes ${name} below zero.` : `This wear empties ${name}.`;
  const sentences = [left <= 0 && effect, chosen && `Saving marks ${name} as finished.`];
  const actions = [
    ...(belowZero ? [{ label: 'Add correction', onPress: () => setCorrecting(true) }] : []),
    finishAction,
  ];
  return (
    <>
      {tracked && (left <= 0 || chosen) && !isGone(fragrance) && (
        <Notice
          tone={belowZero ? 'warning' : 'info'}
          message={sentences.filter(Boolean).join(' ')}
          actions={actions}
          style={style}
        >
          {chosen && (
            <SettleSwitch
              stock={{ balance: left, tracked }}
              value={finishing.settle}
              onChange={finishing.onSettle}
            />
          )}
          <FieldError message={failure?.message} />
        </Notice>
      )}
      {finishSheet.props.open && <FinishSheet {...finishSheet.props} fragrance={fragrance} />}
      {correcting && (
        <CorrectionSheet open fragrance={fragrance} onClose={() => setCorrecting(false)} />
      )}
    </>
  );
}
