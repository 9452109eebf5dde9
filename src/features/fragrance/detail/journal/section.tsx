import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/store/react/settings-provider';
import { SectionHeading } from '@/ui/controls/section-heading';
import { space } from '@/ui/theme/tokens';

interface Props {
  title: string;
  /** Offers "See all 23". `of` names one of them, for a screen reader. */
  all?: { count: number; of: string; onPress: () => void } | false;
  children: ReactNode;
}

export function Section({ title, all, children }: Props): ReactElement {
  const format = useFormat();
  const action = all && {
    label: `See all ${format.number(all.count)}`,
    'aria-label': `See all ${format.count(all.count, all.of)}`,
    onPress: all.onPress,
  };
  return (
    <View>
      <SectionHeading large title={title} action={action || undefined} style={styles.heading} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: space.sm } });
