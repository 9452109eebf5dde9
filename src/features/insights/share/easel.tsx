import { fromBase64 } from '@exodus/bytes/base64.js';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import type { Recap } from '@/domain/insights/recap';
import type { Bytes } from '@/lib/bytes';
import { describeFailure } from '@/platform/errors';
import { nextPaint } from '@/platform/time/next-paint';
import { capturePng } from '@/platform/snapshot';

import { Picture, PICTURE } from './picture';

export type Drawn = { ok: true; uri: string; bytes: Bytes } | { ok: false; message: string };

interface EaselProps {
  recap: Recap;
  onDrawn: (drawn: Drawn) => void;
}

/** Lays the picture out at its full size, and takes it as a PNG once it stands. */
export function Easel({ recap, onDrawn }: EaselProps): ReactElement {
  const canvas = useRef<ViewInstance>(null);

  async function draw(): Promise<Drawn> {
    try {
      // A phone reports a layout before it has mounted the views.
      await nextPaint();
      const png = await capturePng(canvas, PICTURE);
      return { ok: true, uri: `data:image/png;base64,${png}`, bytes: fromBase64(png) as Bytes };
    } catch (error) {
      return {
        ok: false,
        message: describeFailure(error, 'The text version can still be shared.'),
      };
    }
  }

  return (
    <View
      ref={canvas}
      aria-hidden
      collapsable={false}
      testID="easel"
      onLayout={() => void draw().then(onDrawn)}
      style={styles.canvas}
    >
      <Picture recap={recap} />
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute', top: 0, left: 0 } });
