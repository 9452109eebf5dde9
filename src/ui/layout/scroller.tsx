import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';

import { space } from '../theme/tokens';
import { ErrorLines, type ErrorLine } from './reveal-error';

/** Leaves room for the field's label above it and its error below. */
const CLEARANCE = space.xxl;

/** Keeps the focused field in view when the keyboard shrinks it. Only iOS needs the help. */
export function Scroller({
  ref,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollViewInstance> }): ReactElement {
  const scroller = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroller.current!, []);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, top, _width, height) => {
      const y = Math.min(top - CLEARANCE, top + height + CLEARANCE - layout.height);
      if (y > offset.current) scroller.current?.scrollTo({ y });
    });
  }

  const [lines] = useState(() => new Set<ErrorLine>());
  const ios = Platform.OS === 'ios';
  return (
    <ErrorLines value={{ scroller, lines }}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        // The number pad has no key that closes it.
        keyboardDismissMode={ios ? 'on-drag' : 'none'}
        onLayout={ios ? revealFocusedField : undefined}
        onScroll={ios ? (event) => (offset.current = event.nativeEvent.contentOffset.y) : undefined}
        scrollEventThrottle={100}
        {...rest}
      />
    </ErrorLines>
  );
}
