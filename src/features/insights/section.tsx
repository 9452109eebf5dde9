import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/ui/controls/section-heading';
import { Divider } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { useWide } from '@/ui/theme/use-wide';

/** One column, or two on a tablet. Its cells stay mounted when that changes. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

export function Cell({ children }: { children: ReactNode }): ReactElement {
  return <View style={useWide() ? styles.half : styles.whole}>{children}</View>;
}

interface SectionProps extends Pick<ComponentProps<typeof SectionHeading>, 'title' | 'action'> {
  /** Stands in for the rows when there are none. */
  empty?: string | false;
  children: ReactNode;
}

export function Section({ empty, children, ...heading }: SectionProps): ReactElement {
  return (
    <Cell>
      <View collapsable={false} role="group" aria-label={heading.title}>
        <SectionHeading large {...heading} style={styles.heading} />
        <Divider />
        {empty ? (
          <Text preset="callout" tone="secondary" style={styles.empty}>
            {empty}
          </Text>
        ) : (
          children
        )}
      </View>
    </Cell>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.lg,
  },
  whole: { width: '100%' },
  half: { width: '48%' },
  heading: { marginTop: space.xs, marginBottom: space.sm },
  empty: { paddingTop: space.md, paddingBottom: space.xs },
});
