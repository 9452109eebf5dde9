// React Native's own mock reports nothing. The real one reports on the platform's next turn, and
// only iOS reports a dismissal. iOS refuses a second modal while one is there, and never retries.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent, useRef } = require('react');
  const { default: Platform } = require('react-native/Libraries/Utilities/Platform');
  let presented = 0;

  function Modal({ visible = true, ...props }) {
    const report = useEffectEvent((event: string) => props[event]?.());
    const wasVisible = useRef(false);
    useEffect(() => {
      const dismissed = wasVisible.current && Platform.OS === 'ios';
      wasVisible.current = visible;
      if (!visible && !dismissed) return;
      if (++presented > 1) throw new Error('A second modal was presented.');
      const timer = setTimeout(() => report(visible ? 'onShow' : 'onDismiss'), 0);
      return () => {
        presented--;
        clearTimeout(timer);
      };
    }, [visible]);
    return createElement('Modal', { ...props, visible }, visible && props.children);
  }
  return { __esModule: true, default: Modal };
});
