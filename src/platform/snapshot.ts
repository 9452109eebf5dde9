import type { RefObject } from 'react';
import { PixelRatio, Platform, type ViewInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/**
 * The length to lay out for this many pixels of a snapshot. A phone captures its own pixels. A
 * browser paints the view anew, and places text by whole points, so there a point is a pixel.
 */
export function pixels(count: number): number {
  return Platform.OS === 'web' ? count : count / PixelRatio.get();
}

/** A view that was laid out with `pixels`, as a PNG of that size in base64. */
export function capturePng(
  view: RefObject<ViewInstance | null>,
  { width, height }: { width: number; height: number },
): Promise<string> {
  // iOS takes the size in points. Android and the browser take it in pixels.
  const size =
    Platform.OS === 'ios' ? { width: pixels(width), height: pixels(height) } : { width, height };
  return captureRef(view, { ...size, format: 'png', result: 'base64' });
}
