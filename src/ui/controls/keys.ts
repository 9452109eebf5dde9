import { Platform } from 'react-native';

interface KeyEvent {
  key: string;
  preventDefault: () => void;
}

/** Props that run an action for each named key in a browser. Phones get none. */
export function onKeys(actions: Record<string, () => void>): object | undefined {
  if (Platform.OS !== 'web') return undefined;
  return {
    onKeyDownCapture(event: KeyEvent): void {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}

/** Props that let a value be stepped by a screen reader's swipes, or by the arrow keys. */
export function adjustable(
  label: string,
  valueText: string,
  step: (by: 1 | -1) => void,
): object | undefined {
  if (Platform.OS === 'web') return onKeys({ ArrowUp: () => step(1), ArrowDown: () => step(-1) });
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    accessibilityValue: { text: valueText },
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }: { nativeEvent: { actionName: string } }): void =>
      step(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
