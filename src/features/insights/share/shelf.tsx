import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import type { WornScent } from '@/domain/insights/figures';
import { fitted } from '@/domain/insights/fitting';
import { creditOf } from '@/domain/insights/recap';
import { tintOf } from '@/domain/scents';
import { pixels } from '@/platform/snapshot';
import { useFormat } from '@/store/react/settings-provider';
import { liquidPath, vesselShapes, widen } from '@/ui/graphics/vessel-shapes';
import { tints } from '@/ui/theme/tokens';

import { colors, Lettering } from './lettering';

const GUTTER = 4;
const WIDEST_COLUMN = 280;
/** Of the bottle's own drawing. */
const BOTTLE = { width: 28, height: 43.3 };
const CHAMBER = widen(vesselShapes.bottle.chamber, 0.9);
const LOWEST_LEVEL = 0.06;

interface ShelfProps {
  top: readonly WornScent[];
  width: number;
  /** For the bottles and their names. The bottles get what the names leave. */
  height: number;
}

/** The most worn as bottles, each filled in proportion to its wears. */
export function Shelf({ top, width, height }: ShelfProps): ReactElement {
  const { count } = useFormat();
  const column = Math.min(WIDEST_COLUMN, width / top.length);
  const room = column - 2 * GUTTER;
  const labels = top.map((scent) => ({
    name: fitted(scent.name, { width: room, sizes: [29, 25, 22], lines: 3 }),
    source: fitted(creditOf(scent, top).join(' · '), { width: room, sizes: [17, 15], lines: 2 }),
  }));
  const wordsHeight =
    42 + Math.max(...labels.map(({ name, source }) => name.height + source.height));
  const scale = Math.min((height - wordsHeight) / BOTTLE.height, (0.84 * column) / BOTTLE.width);
  const floor = BOTTLE.height * scale;
  const left = (index: number): number =>
    width / 2 + (index + 0.5 - top.length / 2) * column - (BOTTLE.width * scale) / 2;

  return (
    <View>
      <Svg width={pixels(width)} height={pixels(floor + 2)} viewBox={`0 0 ${width} ${floor + 2}`}>
        {top.map((scent, index) => (
          <G key={scent.id} transform={`translate(${left(index)} 0) scale(${scale})`}>
            <Path
              d={liquidPath(CHAMBER, Math.max(LOWEST_LEVEL, scent.wears / top[0]!.wears))}
              fill={tints.dark[tintOf(scent)]}
            />
            <Path
              d={vesselShapes.bottle.outline}
              fill="none"
              stroke={colors.outline}
              strokeWidth={2 / scale}
            />
          </G>
        ))}
        <Path d={`M0 ${floor + 1}H${width}`} stroke={colors.outline} strokeWidth={2} />
      </Svg>
      <View style={styles.labels}>
        {labels.map(({ name, source }, index) => (
          <View key={index} style={[styles.label, { width: pixels(column) }]}>
            <Lettering face="serif" size={name.size} tone="ink">
              {name.text}
            </Lettering>
            <Lettering face="italic" size={22} tone="accent">
              {count(top[index]!.wears, 'wear')}
            </Lettering>
            <Lettering size={source.size}>{source.text}</Lettering>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'center', paddingTop: pixels(18) },
  label: { paddingHorizontal: pixels(GUTTER) },
});
