import type { ReactElement } from 'react';
import { View } from 'react-native';

import { excerpt } from '@/domain/import/findings';
import { ROLE_LABELS, type Role } from '@/domain/import/vocabulary/roles';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/graphics/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

export interface ShownColumn {
  index: number;
  name: string;
  role: Role | null;
  samples: string[];
}

const SAMPLE_LENGTH = 28;

/** As many whole samples as fit, and at least the start of the first. */
export function sampleLine({ samples }: ShownColumn, length = SAMPLE_LENGTH): string {
  const lines = samples.map((_, index) => samples.slice(0, index + 1).join(' · '));
  return excerpt(lines.findLast((line) => line.length <= length) ?? samples[0] ?? '', length);
}

export function ColumnRow({
  column,
  onPress,
}: {
  column: ShownColumn;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { name, role } = column;
  return (
    <Touchable
      aria-label={`${name}: ${role ? ROLE_LABELS[role] : 'left out'}`}
      accessibilityHint={sampleLine(column)}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text>{name}</Text>
        <Text preset="meta">{sampleLine(column)}</Text>
      </View>
      <View style={[styles.pill, role ? styles.used : styles.unused]}>
        <Text preset="chip" tone={role ? 'accent' : 'secondary'} strong={!!role}>
          {role ? ROLE_LABELS[role] : 'Use as'}
        </Text>
        <Icon name="down" size={14} tone={role ? 'accent' : 'secondary'} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(110), minWidth: 0 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.chip,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  used: { backgroundColor: colors.selected },
  unused: { borderWidth: 1, borderColor: colors.border },
}));
