import { usePathname } from 'expo-router';
import {
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;
const SIDE = 56;

interface Press {
  x: number;
  y: number;
  at: number;
}

let lastPress: Press | undefined;
let covered: Press | undefined;
let coveredUntil = 0;
let timer: ReturnType<typeof setTimeout> | undefined;
const shields = new Set<() => void>();

function notePress({ nativeEvent }: { nativeEvent: { pageX: number; pageY: number } }): void {
  lastPress = { x: nativeEvent.pageX, y: nativeEvent.pageY, at: performance.now() };
}

function show(press: Press | undefined): void {
  covered = press;
  for (const notify of shields) notify();
}

/**
 * Covers the spot of the last press until `ms` after it. The second half of a double tap would
 * otherwise press whatever has come to lie under the finger.
 */
export function coverLastPress(ms = DOUBLE_TAP_MS): void {
  if (!lastPress) return;
  const until = lastPress.at + ms;
  const left = until - performance.now();
  if (left <= 0 || (covered === lastPress && until <= coveredUntil)) return;
  coveredUntil = until;
  clearTimeout(timer);
  timer = setTimeout(() => show(undefined), left);
  show(lastPress);
}

function subscribe(notify: () => void): () => void {
  shields.add(notify);
  return () => shields.delete(notify);
}

/** Covers the last press whenever `layout` changes. */
export function useTapShield(layout: string, ms?: number): void {
  const shown = useRef(layout);
  useLayoutEffect(() => {
    if (shown.current !== layout) coverLastPress(ms);
    shown.current = layout;
  }, [layout, ms]);
}

const WEB = Platform.OS === 'web';
const WATCH_PRESSES = WEB ? { onPointerUp: notePress } : { onTouchEndCapture: notePress };
// A browser would take the focus from a field that has just got it.
const KEEP_FOCUS = WEB && { onMouseDown: (event: SyntheticEvent) => event.preventDefault() };

/** The cover itself. It goes last in the app and in the sheets' window. */
export function TapShield(): ReactElement | null {
  const press = useSyncExternalStore(subscribe, () => covered);
  if (!press) return null;
  return (
    <View
      testID="tap-shield"
      collapsable={false}
      {...KEEP_FOCUS}
      style={[styles.shield, { left: press.x - SIDE / 2, top: press.y - SIDE / 2 }]}
    />
  );
}

/** Save leads back to a screen whose own button lies in the same place. */
function CoverOnArrival(): null {
  useTapShield(usePathname());
  return null;
}

/** Goes around the app. Presses in sheets reach it too, as they bubble through React's tree. */
export function TapArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <View collapsable={false} {...WATCH_PRESSES} style={styles.area}>
      {children}
      <CoverOnArrival />
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  // Clipped, or a shield at the window's edge would make the page scroll.
  area: { flex: 1, overflow: WEB ? ('clip' as 'hidden') : undefined },
  shield: { position: 'absolute', width: SIDE, height: SIDE },
});
