import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Day } from '@/domain/model';
import { WearNames } from '@/features/wears/wear-names';
import type { TodayWear } from '@/store/queries/today';
import { useFormat } from '@/store/settings-provider';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { namesOf, totalSprays, whenText } from './wear-words';

interface Props {
  wear: TodayWear;
  today: Day;
  /** The whole card, not a line at its foot. */
  prominent?: boolean;
  onPress: () => void;
}

/** A wear folded to one line, which opens it. */
export function WearLine({ wear, today, prominent, onPress }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const facts = `${whenText(wear, format, today)} · ${format.count(totalSprays(wear), 'spray')}`;
  return (
    <Touchable
      feedback="highlight"
      aria-expanded={false}
      aria-label={`${namesOf(wear).join(' + ')}, ${facts.replaceAll(' ·', ',')}`}
      onPress={onPress}
      style={[styles.line, prominent ? styles.prominent : styles.ruled]}
    >
      <View style={styles.words}>
        <Text preset="overline">{facts}</Text>
        <WearNames names={namesOf(wear)} />
      </View>
      <Icon name="down" tone="accent" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  prominent: { paddingVertical: space.lg },
  ruled: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.hairline },
  words: { flex: 1, gap: 2 },
}));
