import type { ReactElement } from 'react';
import { Pressable, type PressableStateCallbackType, type ViewProps } from 'react-native';

import { makeStyles } from '../theme/theme';
import { onKeys } from './keys';
import { finishTyping } from './use-typing';

type PressState = PressableStateCallbackType & { hovered?: boolean };

export interface TouchableProps extends ViewProps {
  'aria-current'?: boolean | string;
  disabled?: boolean;
  /** Controls dim when pressed; rows are highlighted. */
  feedback?: 'dim' | 'highlight';
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Touchable({
  role = 'button',
  feedback = 'dim',
  onPress,
  disabled,
  style,
  ...rest
}: TouchableProps): ReactElement {
  const styles = useStyles();
  function press(): void {
    finishTyping();
    onPress?.();
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      // A browser presses only a button with the space bar.
      {...(role !== 'button' && !disabled && onKeys({ ' ': press }))}
      {...rest}
      style={({ pressed, hovered }: PressState) => [
        styles.base,
        feedback === 'highlight' && styles.innerRing,
        style,
        hovered && (feedback === 'dim' ? styles.hover : styles.highlight),
        pressed && styles[feedback],
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  // The outline is the ring that a browser draws for the keyboard's focus.
  base: { outlineColor: colors.accent, outlineOffset: 2, userSelect: 'none' },
  innerRing: { outlineOffset: -2 },
  hover: { opacity: 0.9 },
  dim: { opacity: 0.6 },
  highlight: { backgroundColor: colors.selected },
  disabled: { opacity: 0.4 },
}));
