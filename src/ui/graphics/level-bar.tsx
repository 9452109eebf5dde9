import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles } from '../theme/theme';

interface LevelBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Without one the bar is decoration beside a written figure. */
  label?: string;
  /** Thin and without a track, to compare ranked rows. */
  bare?: boolean;
  /** In place of the theme's own liquid. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function LevelBar({ fraction, label, bare, color, style }: LevelBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View
      {...(label && {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      })}
      style={[bare ? styles.bare : styles.track, style]}
    >
      <View
        style={[styles.liquid, { width: `${percent}%` }, !!color && { backgroundColor: color }]}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.hairline },
  bare: { height: 4 },
  liquid: { height: '100%', borderRadius: 3, backgroundColor: colors.liquid },
}));
