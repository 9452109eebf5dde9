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

interface SectionProps extends Pick<
  ComponentProps<typeof SectionHeading>,
  'title' | 'aside' | 'action'
> {
  /** Stands in for the rows when there are none. */
  empty?: string | false;
  /** Beside the headline on a tablet, where there is nothing above to part it from. */
  first?: boolean;
  children: ReactNode;
}

export function Section({ empty, first, children, ...heading }: SectionProps): ReactElement {
  const topsColumn = useWide() && first;
  return (
    <Cell>
      <View role="group" aria-label={heading.title}>
        {!topsColumn && <Divider />}
        <SectionHeading {...heading} style={styles.heading} />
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
  heading: { marginTop: space.margin, marginBottom: space.xs },
  empty: { paddingVertical: space.sm },
});
