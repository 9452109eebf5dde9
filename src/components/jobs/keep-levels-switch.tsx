import type { ReactElement } from 'react';

import { useFormat } from '@/store/react/settings-provider';
import { SwitchRow } from '@/ui/controls/toggle-row';

interface Props {
  /** How many containers have a level that the arriving records lie behind. */
  count: number;
  value: boolean;
  onChange: (keep: boolean) => void;
}

/** The one choice that a merge or an import offers about levels. */
export function KeepLevelsSwitch({ count, ...choice }: Props): ReactElement | null {
  const format = useFormat();
  if (count === 0) return null;
  const measured = `${format.count(count, 'container')} ${count === 1 ? 'was' : 'were'} measured`;
  const effect = `${choice.value ? 'won’t' : 'will'} change ${count === 1 ? 'its balance' : 'their balances'}`;
  return (
    <SwitchRow
      {...choice}
      label="Keep measured levels"
      detail={`${measured} after some of these records. Those ${effect}.`}
    />
  );
}
