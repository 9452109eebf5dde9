import type { ReactElement, ReactNode } from 'react';

import { LEVEL_PRESETS } from '@/domain/amounts';
import type { ContainerFormat } from '@/domain/model';
import { ChipGroup } from '@/ui/controls/chip-group';
import { Vessel } from '@/ui/graphics/vessel';

interface Props {
  container: ContainerFormat;
  quarters: number | undefined;
  onChange: (quarters: number) => void;
  aside?: ReactNode;
}

export function LevelChips({ container, quarters, ...rest }: Props): ReactElement {
  const options = LEVEL_PRESETS.map(({ quarters: value, label }) => ({
    value,
    label,
    leading: <Vessel format={container} level={value / 4} height={22} />,
  }));
  return <ChipGroup<number> {...rest} label="Level" fill options={options} value={quarters} />;
}
