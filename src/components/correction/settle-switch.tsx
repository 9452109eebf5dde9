import type { ReactElement } from 'react';

import type { Amount } from '@/domain/model';
import { SwitchRow } from '@/ui/controls/toggle-row';

import { BalanceChange } from './balance-change';

interface Props {
  stock: { balance: Amount; tracked: boolean };
  value: boolean;
  onChange: (settle: boolean) => void;
}

/** The offer that goes with marking a container finished, unless there is nothing to settle. */
export function SettleSwitch({ stock, ...choice }: Props): ReactElement | null {
  if (!stock.tracked || stock.balance === 0) return null;
  return (
    <>
      <SwitchRow {...choice} label="Set the balance to zero" />
      <BalanceChange label="Balance" from={stock.balance} to={choice.value ? 0 : null} />
    </>
  );
}
