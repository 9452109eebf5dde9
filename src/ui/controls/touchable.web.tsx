// A real button, whose hover and press are CSS states: neither renders anything.
import type { ComponentProps, ElementType, MouseEvent, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { boxStyle } from '../dom-style';
import { makeStyles } from '../theme/theme';
import type { TouchableProps } from './touchable';
import './touchable.css';

const LONG_PRESS_MS = 500;

interface Hold {
  timer?: ReturnType<typeof setTimeout>;
  byTouch: boolean;
  long: boolean;
}

let hold: Hold | undefined;

function letGo(): void {
  clearTimeout(hold?.timer);
}

function holdHandlers(onLongPress: () => void): ComponentProps<'button'> {
  return {
    onPointerDown({ button, pointerType }) {
      letGo();
      const press: Hold = { byTouch: pointerType !== 'mouse', long: false };
      hold = press;
      if (button !== 0) return;
      press.timer = setTimeout(() => {
        press.long = true;
        onLongPress();
      }, LONG_PRESS_MS);
    },
    onPointerUp: letGo,
    onPointerLeave: letGo,
    // A touch that turns into a scroll.
    onPointerCancel: letGo,
    onContextMenu: (event) => hold?.byTouch && event.preventDefault(),
  };
}

export function Touchable({
  feedback = 'dim',
  onPress,
  onLongPress,
  style,
  testID,
  accessible,
  accessibilityHint,
  accessibilityLargeContentTitle,
  accessibilityShowsLargeContentViewer,
  accessibilityState,
  ...rest
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const Tag = 'button' as ElementType;

  function click(event: MouseEvent): void {
    event.stopPropagation();
    // A click from the keyboard has no count, and ends no hold.
    const endsLongPress = onLongPress && hold?.long && event.detail > 0;
    if (!endsLongPress) onPress?.();
  }

  return (
    <Tag
      type="button"
      {...rest}
      {...(onLongPress && holdHandlers(onLongPress))}
      {...boxStyle([styles[feedback], style])}
      data-testid={testID}
      data-feedback={feedback}
      onClick={click}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  // The outline is the ring that a browser draws for :focus-visible.
  dim: { outlineColor: colors.accent, outlineOffset: 2 },
  highlight: {
    outlineColor: colors.accent,
    outlineOffset: -2,
    '--highlight': colors.selected,
  } as ViewStyle,
}));
