import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { Icon } from '@/ui/graphics/icon';
import { Vessel } from '@/ui/graphics/vessel';
import { useColors } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

const GRID = 'M1 19h82M1 37h82M1 55h82M32 1v72M62 1v72';
const WRITING = 'M8 28h16M39 28h15M69 28h7M8 46h12M39 46h11M69 46h5M8 64h17M39 64h14M69 64h7';

/** A spreadsheet that becomes a shelf. */
export function SheetPicture(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={84} height={74} fill="none">
        <Path d="M1 19V9a8 8 0 0 1 8-8h66a8 8 0 0 1 8 8v10Z" fill={colors.selected} />
        <Path d={GRID} stroke={colors.border} />
        <Rect x={1} y={1} width={82} height={72} rx={8} stroke={colors.outline} strokeWidth={1.5} />
        <Path d={WRITING} stroke={colors.liquid} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
      <Icon name="arrowRight" tone="outline" />
      <View style={styles.collection}>
        <Vessel format="bottle" level={0.8} height={76} />
        <Vessel format="decant" level={0.55} height={60} />
        <Vessel format="sample" level={0.9} height={48} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: space.lg,
  },
  collection: { flexDirection: 'row', alignItems: 'flex-end' },
});
