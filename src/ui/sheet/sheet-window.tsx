import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCoveredPage } from './covering';
import { SheetLayer } from './sheet-layer';
import { useSheetStack } from './sheet-stack';
import { TapShield } from './tap-shield';

/** The one native modal, with every sheet in it. */
export function SheetWindow(): ReactElement {
  const stack = useSheetStack();
  const { sheets, modal } = useSyncExternalStore(stack.subscribe, stack.getState);
  const { bottom } = useSafeAreaInsets();
  const front = sheets.findLast(({ leaving }) => !leaving);
  const frontId = front?.id;
  const close = (): void => front?.content.onClose();
  useCoveredPage(front && close);
  // A field that is covered or leaving would keep the keyboard up.
  useEffect(() => (frontId ? () => Keyboard.dismiss() : undefined), [frontId]);

  // A sheet that is opened during a dismissal waits for the end of it.
  const visible = modal !== 'leaving';
  return (
    <Modal
      visible={visible}
      aria-label={(front ?? sheets.at(-1))?.content.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={stack.modalShown}
      onDismiss={stack.modalDismissed}
      onRequestClose={close}
    >
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          // A view with nothing but this handler would be flattened away.
          collapsable={false}
          onAccessibilityEscape={close}
          style={styles.fill}
        >
          <View style={styles.fill}>
            {visible &&
              sheets.map((sheet) => (
                <SheetLayer
                  key={sheet.id}
                  sheet={sheet}
                  inFront={sheet === front}
                  presented={modal === 'shown'}
                  onLeft={() => stack.sheetLeft(sheet.id)}
                />
              ))}
          </View>
        </KeyboardAvoidingView>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
