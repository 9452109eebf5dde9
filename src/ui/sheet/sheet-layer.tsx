import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useReducer, useRef, useState, type ReactElement } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { SheetPanel } from './sheet-panel';
import { SheetPhase, type StackedSheet } from './sheet-stack';

const HANDLE_HEIGHT = 20;
// Reanimated skips the slide by itself under Reduce Motion.
const SLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };

/**
 * The library loses its place when its frame changes height, and ignores a move to the frame's very
 * top. So the frame is taller than the window can get, and the keyboard lifts it whole.
 */
function frameHeight(): number {
  const sides = [Dimensions.get('screen'), Dimensions.get('window')];
  return Math.max(...sides.flatMap(({ width, height }) => [width, height]));
}

interface Props {
  sheet: StackedSheet;
  inFront: boolean;
  /** The modal around it has been shown. */
  presented: boolean;
  onLeft: () => void;
}

export function SheetLayer({ sheet, inFront, presented, onLeft }: Props): ReactElement {
  const { content, leaving } = sheet;
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + space.md;
  const [frame] = useState(frameHeight);
  const [room, setRoom] = useState(() => Dimensions.get('window').height - marginTop);
  const height = Math.min(room, frame - 1) - HANDLE_HEIGHT;

  // The slide is ours, since the library reports no end to one that a change of size cuts short.
  const shown = useSharedValue(0);
  const top = useSharedValue(0);
  const dragIndex = useSharedValue(-1);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * (frame - top.get()) }],
  }));
  const scrim = useAnimatedStyle(() => ({
    opacity: shown.get() * Math.min(1, dragIndex.get() + 1),
  }));
  const [arrived, setArrived] = useState(false);
  const handleSlid = useEffectEvent(() => (leaving ? onLeft() : setArrived(true)));
  useEffect(() => {
    const report = (): void => handleSlid();
    shown.set(
      withTiming(leaving ? 0 : 1, SLIDE, (finished) => {
        if (finished) scheduleOnRN(report);
      }),
    );
  }, [leaving, shown]);

  // A sheet that was dragged away comes back if its owner keeps it open.
  const library = useRef<BottomSheet>(null);
  const [drags, countDrag] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (drags > 0 && !leaving) library.current?.snapToIndex(0);
  }, [drags, leaving]);
  function handleDraggedAway(): void {
    if (inFront) content.onClose();
    countDrag();
  }

  // Safari raises its keyboard only in answer to the tap itself.
  const canFocus = presented && inFront && (arrived || Platform.OS === 'web');
  return (
    <View
      aria-hidden={!inFront}
      {...(Platform.OS === 'web' && { inert: !inFront })}
      style={[StyleSheet.absoluteFill, !inFront && styles.behind]}
    >
      <Animated.View aria-hidden style={[styles.scrimArea, scrim]}>
        {/* Not a Pressable, which a browser would give the focus. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => content.onClose()}
          style={styles.scrim}
        />
      </Animated.View>
      <View
        style={[styles.column, { marginTop }]}
        onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
      >
        {/* As a style, box-none would be lost on an animated view in a browser. */}
        <Animated.View pointerEvents="box-none" style={[styles.frame, { height: frame }, slide]}>
          <BottomSheet
            ref={library}
            // Unclipped, or a browser would scroll the frame to a field that is focused mid-slide.
            detached
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animateOnMount={false}
            animatedIndex={dragIndex}
            animatedPosition={top}
            animationConfigs={SLIDE}
            enablePanDownToClose
            enableOverDrag={false}
            enableContentPanningGesture={false}
            handleComponent={Handle}
            backgroundComponent={Background}
            onClose={handleDraggedAway}
          >
            <BottomSheetView style={content.full ? { height } : { maxHeight: height }}>
              <SheetPhase value={leaving ? 'leaving' : canFocus ? 'shown' : 'waiting'}>
                <SheetPanel {...content} />
              </SheetPhase>
            </BottomSheetView>
          </BottomSheet>
        </Animated.View>
      </View>
    </View>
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
  behind: { pointerEvents: 'none' },
  // Reaches under the keyboard, whose corners are round.
  scrimArea: { ...StyleSheet.absoluteFill, bottom: -size.wide },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.sheet,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  frame: { position: 'absolute', right: 0, bottom: 0, left: 0 },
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
