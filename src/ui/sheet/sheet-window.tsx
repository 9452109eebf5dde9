import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface SheetWindowProps {
  title: string;
  /** False while the sheet slides away. */
  active: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A native modal, which takes the screen reader's focus and Android's Back button. */
export function SheetWindow({ active, onClose, children }: SheetWindowProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!active) Keyboard.dismiss();
  }, [active]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          onAccessibilityEscape={onClose}
          aria-hidden={!active}
          style={[styles.fill, !active && styles.leaving]}
        >
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  leaving: { pointerEvents: 'none' },
});
