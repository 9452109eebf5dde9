import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/graphics/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

interface OccasionRowProps {
  label: string;
  first: boolean;
  last: boolean;
  onRename: () => void;
  onMove: (by: 1 | -1) => void;
  onRemove: () => void;
}

export function OccasionRow({
  label,
  first,
  last,
  onRename,
  onMove,
  onRemove,
}: OccasionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable aria-label={`Rename ${label}`} onPress={onRename} style={styles.name}>
        <Text style={styles.label}>{label}</Text>
        <Icon name="edit" size={14} tone="outline" />
      </Touchable>
      <View style={styles.tools}>
        <IconButton
          icon="arrowUp"
          label={`Move ${label} up`}
          disabled={first}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrowDown"
          label={`Move ${label} down`}
          disabled={last}
          onPress={() => onMove(1)}
        />
        <IconButton icon="delete" label={`Remove ${label}`} tone="secondary" onPress={onRemove} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  name: {
    flexGrow: 1,
    flexBasis: scalable(120),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
  },
  label: { flexShrink: 1 },
  tools: { flexDirection: 'row', marginRight: -space.md },
}));
