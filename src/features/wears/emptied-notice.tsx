import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Amount } from '@/domain/model';
import { isGone } from '@/features/collection/fragrance-words';
import { CorrectionSheet } from '@/features/fragrance/correction-sheet';
import { changeStatus } from '@/store/commands/fragrances';
import type { FragranceSummary } from '@/store/queries/summary';
import { useCommands } from '@/store/use-commands';
import { FieldError } from '@/ui/labelled';
import { Notice } from '@/ui/notice';
import { toast } from '@/ui/toast';

interface Props {
  fragrance: FragranceSummary;
  /** The balance with the wear taken out, whether or not it is saved yet. */
  left: Amount;
  style?: StyleProp<ViewStyle>;
}

/** Shown only where a wear uses up a container, or takes it below zero. */
export function EmptiedNotice({ fragrance, left, style }: Props): ReactElement {
  const { run, failure } = useCommands();
  const [sheet, setSheet] = useState<'open' | 'leaving' | null>(null);
  const { id, name, tracked } = fragrance;
  const belowZero = left < 0;

  async function finish(): Promise<void> {
    if ((await run(changeStatus, [id], 'finished')).ok) toast('Marked as finished');
  }

  const actions = [
    ...(belowZero ? [{ label: 'Add correction', onPress: () => setSheet('open') }] : []),
    ...(isGone(fragrance) ? [] : [{ label: 'Mark finished', onPress: finish }]),
  ];
  return (
    <>
      {tracked && left <= 0 && actions.length > 0 && (
        <Notice
          tone={belowZero ? 'warning' : 'info'}
          message={belowZero ? `This wear takes ${name} below zero.` : `This wear empties ${name}.`}
          actions={actions}
          style={style}
        >
          <FieldError message={failure?.message} />
        </Notice>
      )}
      {sheet && (
        <CorrectionSheet
          open={sheet === 'open'}
          fragrance={fragrance}
          onClose={() => setSheet('leaving')}
          onClosed={() => setSheet(null)}
        />
      )}
    </>
  );
}
