import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';
import { onKeys } from './keys';
import { makeStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** Controls dim when pressed; rows are highlighted. */
  feedback?: 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<ViewInstance>;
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
  const dims = feedback === 'dim';
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      // A browser presses only buttons with the space bar.
      {...(role !== 'button' && onPress && !disabled && onKeys({ ' ': onPress }))}
      {...rest}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.focusRing,
        !dims && styles.ringInside,
        style,
        hovered && (dims ? styles.hovered : styles.highlighted),
        pressed && (dims ? styles.pressed : styles.highlighted),
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  // Tints the ring that a browser draws for :focus-visible.
  focusRing: { outlineColor: colors.accent, outlineOffset: 2 },
  ringInside: { outlineOffset: -2 },
  hovered: { opacity: 0.9 },
  pressed: { opacity: 0.6 },
  highlighted: { backgroundColor: colors.selected },
  disabled: { opacity: 0.4 },
}));
