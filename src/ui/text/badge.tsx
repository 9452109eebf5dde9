import type { ReactElement } from 'react';

import { makeStyles } from '../theme/theme';
import { radius } from '../theme/tokens';
import { Text } from './text';

interface BadgeProps {
  label: string;
  /** For a badge on a selected row, whose colour it would otherwise share. */
  onSelected?: boolean;
}

export function Badge({ label, onSelected }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <Text preset="caption" tone="ink" style={[styles.badge, onSelected && styles.onSelected]}>
      {label}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    backgroundColor: colors.selected,
    borderRadius: radius.badge,
    overflow: 'hidden',
  },
  onSelected: { backgroundColor: colors.surface },
}));
