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
  const levels = format.count(count, 'measured level');
  const effect = choice.value ? 'won’t move' : 'will move';
  return (
    <SwitchRow
      {...choice}
      label="Keep measured levels"
      detail={`Some records are older than ${levels}, and ${effect} ${count === 1 ? 'it' : 'them'}.`}
    />
  );
}
