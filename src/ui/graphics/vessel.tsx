import { memo, type ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useColors, useTints } from '../theme/theme';
import type { Tint } from '../theme/tokens';
import { levelHeight, liquidPath, vesselShapes, widen } from './vessel-shapes';

const BOX = { width: 28, height: 44, marksWidth: 5 };
// The last drops stay visible.
const LOWEST_LEVEL = 0.06;
const FIXED_SIZE = { flexShrink: 0 };

interface VesselProps {
  /** Drawn as a bottle, an atomizer or a vial. */
  format: keyof typeof vesselShapes;
  /** From 0 to 1, or null where the amount isn't tracked. */
  level: number | null;
  tint?: Tint;
  /** Finished or no longer owned: dashed and empty. */
  gone?: boolean;
  height?: number;
  /** Graduation marks at each quarter, for a large drawing. */
  marks?: boolean;
}

export const Vessel = memo(function Vessel({
  format,
  level,
  tint = 'amber',
  gone,
  height = BOX.height,
  marks,
}: VesselProps): ReactElement {
  const colors = useColors();
  const tints = useTints();
  const scale = height / BOX.height;
  const width = BOX.width + (marks ? BOX.marksWidth : 0);
  const shape = vesselShapes[format];
  const chamber = scale > 2 ? widen(shape.chamber, 0.9) : shape.chamber;
  const stroke = Math.min(1.5, 1.5 / scale);
  const graduations = marks
    ? [1, 0.75, 0.5, 0.25]
        .map(
          (mark, index) =>
            `M${chamber.right + 3} ${levelHeight(chamber, mark)}h${index % 2 ? 1.2 : 2.2}`,
        )
        .join('')
    : '';
  return (
    <Svg
      aria-hidden
      width={width * scale}
      height={height}
      viewBox={`0 0 ${width} ${BOX.height}`}
      style={FIXED_SIZE}
    >
      {!gone && level !== null && level > 0 && (
        <Path
          d={liquidPath(chamber, Math.min(1, Math.max(LOWEST_LEVEL, level)))}
          fill={tints[tint]}
        />
      )}
      <Path
        d={shape.outline + graduations}
        fill="none"
        stroke={colors.outline}
        strokeWidth={stroke}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={gone ? `${stroke * 1.6} ${stroke * 2}` : undefined}
      />
    </Svg>
  );
});
