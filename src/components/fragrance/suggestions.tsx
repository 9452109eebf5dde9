import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Chip } from '@/ui/controls/chip';
import { ChipRow } from '@/ui/controls/chip-group';
import type { IconName } from '@/ui/graphics/icon';

interface Props {
  words: readonly string[];
  onPick: (word: string) => void;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Suggestions({ words, onPick, icon, style }: Props): ReactElement | null {
  if (words.length === 0) return null;
  return (
    <ChipRow role="group" aria-label="Suggestions" style={style}>
      {words.map((word) => (
        <Chip key={word} icon={icon} label={word} onPress={() => onPick(word)} />
      ))}
    </ChipRow>
  );
}
