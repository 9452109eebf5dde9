import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 500;

/**
 * Covers its parent for a moment after `layout` changes. The second half of a double tap would
 * otherwise press whatever has come to lie under the finger: a star, a stepper or Undo.
 */
export function TapShield({ layout }: { layout: string }): ReactElement | null {
  const [settled, setSettled] = useState(layout);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(layout), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [layout]);
  return settled === layout ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
