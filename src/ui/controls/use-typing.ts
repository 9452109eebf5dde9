import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

let finishOpenEntry: (() => void) | undefined;

/** For a control that is about to act: what is being typed counts first. */
export function finishTyping(): void {
  finishOpenEntry?.();
}

/**
 * Calls `onFinish` once the person has moved on from what they typed. A phone blurs a field neither
 * for a tap on a button, nor when the keyboard, the field or the app goes away.
 */
export function useTyping(onFinish: (() => void) | undefined): (typing: boolean) => void {
  const [typing, setTyping] = useState(false);
  const handleFinish = useEffectEvent(() => onFinish?.());
  useEffect(() => {
    if (!typing) return;
    let finished = false;
    function finish(): void {
      if (finished) return;
      finished = true;
      setTyping(false);
      handleFinish();
    }
    finishOpenEntry = finish;
    const keyboard = Keyboard.addListener('keyboardDidHide', finish);
    const app = AppState.addEventListener('change', finish);
    return () => {
      keyboard.remove();
      app.remove();
      finish();
    };
  }, [typing]);
  return (now) => setTyping(now && onFinish !== undefined);
}
