import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { BalanceChange } from '@/components/correction/balance-change';
import { numberFields } from '@/domain/fields';
import { initialOutweighs, type FullStart } from '@/domain/ledger/corrections';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { Column } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';

import { typedValue } from '../typed-value';
import type { FormControl } from './form-schema';

interface Props {
  control: FormControl;
  fragrance: FragranceSummary;
  start: FullStart;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Shown while the size in the form is not the one that the container was filled to. */
export function ResizeOffer({ control, fragrance, start, ...choice }: Props): ReactElement | null {
  const format = useFormat();
  const size = typedValue(useWatch({ control, name: 'size' }), numberFields.size);
  if (size === null || fragrance.size === null || size === fragrance.size) return null;

  const { balance } = fragrance;
  const change = size - fragrance.size;
  const why = start.measured
    ? 'Its level has been measured since it was added'
    : 'It was added full';
  return (
    <Column gap="sm">
      <SwitchRow
        {...choice}
        label="Correct the balance too"
        detail={`${why}. This adds a correction of ${format.signedMl(change)} ml.`}
      />
      <BalanceChange label="Balance" from={balance} to={choice.value ? balance + change : null} />
      {!choice.value && !start.measured && initialOutweighs(start, size) && (
        <Text preset="meta">
          {`The percentage and “Low” still go by the initial amount, ${format.size(start.initial.delta)}.`}
        </Text>
      )}
    </Column>
  );
}
