import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useReducer, useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { useSettled } from '../use-settled';
import { SheetPanel, type SheetProps } from './sheet-panel';
import { SheetWindow } from './sheet-window';
import { coverLastPress, TapShield } from './tap-shield';
import { useOpenings } from './use-openings';
import { useSheetCounted } from './use-sheet-hold';
import { SLIDE_MS, useSheetPresence } from './use-sheet-presence';

const HANDLE_HEIGHT = 20;
// Reanimated skips the slide by itself under Reduce Motion.
const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };

/** Renders nothing while closed, so the state of its content starts afresh each time. */
export function Sheet(props: SheetProps): ReactElement | null {
  return useSheetPresence(props.open, props.onClosed) ? <PresentSheet {...props} /> : null;
}

function PresentSheet(props: SheetProps): ReactElement {
  const { open, title, onClose, full } = props;
  const styles = useStyles();
  useSheetCounted();
  const opening = useOpenings(open);
  const sheet = useRef<BottomSheet>(null);
  const position = useSharedValue(-1);
  const scrim = useAnimatedStyle(() => ({ opacity: Math.min(1, position.get() + 1) }));
  const marginTop = useSafeAreaInsets().top + space.md;
  const window = useWindowDimensions();
  const [room, setRoom] = useState(window.height - marginTop);
  // The library's frame grows only after the content has. Otherwise it starts down for the old
  // content, and misses that the new one fills the window again.
  const frame = useSettled(room, SLIDE_MS / 2);
  const [drags, countDrag] = useReducer((count: number) => count + 1, 0);

  // On opening, and on closing or being removed.
  useLayoutEffect(() => {
    if (!open) return;
    coverLastPress();
    return coverLastPress;
  }, [open]);

  // A sheet that was dragged away comes back if its owner keeps it open.
  useEffect(() => {
    if (open) sheet.current?.snapToIndex(0);
    else sheet.current?.close();
  }, [open, drags]);

  function handleSlidAway(): void {
    if (!open) return;
    onClose();
    countDrag();
  }

  const height = room - HANDLE_HEIGHT;
  return (
    <SheetWindow title={title} active={open} onClose={onClose}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrim]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </Animated.View>
      {/* The window shrinks this column for the keyboard, so plain inputs and lists work inside. */}
      <View
        style={[styles.column, { marginTop }]}
        onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
      >
        <View style={[styles.frame, { maxHeight: frame }]}>
          <BottomSheet
            ref={sheet}
            // Unclipped, or a browser would scroll the column to a field that is focused mid-slide.
            detached
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={position}
            animationConfigs={SLIDE}
            enablePanDownToClose
            enableOverDrag={false}
            enableContentPanningGesture={false}
            handleComponent={Handle}
            backgroundComponent={Background}
            onClose={handleSlidAway}
          >
            <BottomSheetView style={full ? { height } : { maxHeight: height }}>
              <SheetPanel key={opening} {...props} />
            </BottomSheetView>
          </BottomSheet>
        </View>
      </View>
      <TapShield />
    </SheetWindow>
  );
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

function Background(): ReactElement {
  return <View style={useStyles().background} />;
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim, cursor: 'auto' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.sheet,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  frame: { flex: 1, pointerEvents: 'box-none' },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grabber: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.border },
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    // Reaches below the edge, so that no gap shows while the sheet changes height.
    bottom: -size.wide,
    backgroundColor: colors.page,
    borderRadius: radius.pill,
    boxShadow: `0 0 0 1px ${colors.hairline}`,
  },
}));
