import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';

import { makeStyles } from '../theme/theme';

/** What only a phone's screen reader or large content viewer takes. */
type ForPhones =
  | 'accessibilityHint'
  | 'accessibilityLargeContentTitle'
  | 'accessibilityShowsLargeContentViewer'
  | 'accessibilityState';

export interface TouchableProps extends ViewProps, Pick<PressableProps, ForPhones> {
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
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      {...rest}
      style={({ pressed }) => [style, pressed && styles[feedback], disabled && styles.disabled]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  dim: { opacity: 0.6 },
  highlight: { backgroundColor: colors.selected },
  disabled: { opacity: 0.4 },
}));
