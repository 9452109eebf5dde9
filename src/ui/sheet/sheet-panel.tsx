import { use, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/icon-button';
import { Scroller } from '../layout/scroller';
import { Text } from '../text/text';
import { size, space } from '../theme/tokens';
import { enterSheet } from './covering';
import { SheetPhase, type SheetContent } from './sheet-stack';

export function SheetPanel({
  title,
  onClose,
  full,
  toolbar,
  footer,
  children,
}: SheetContent): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const panel = useRef<ViewInstance>(null);
  const heading = useRef<ViewInstance>(null);
  const shown = use(SheetPhase) === 'shown';
  useEffect(() => {
    if (shown) enterSheet(panel.current!, heading.current!);
  }, [shown]);
  return (
    <View ref={panel} style={[full ? styles.fill : styles.shrink, { paddingBottom: bottom }]}>
      <View style={styles.header}>
        <Text ref={heading} preset="heading" heading={2} style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" tone="secondary" onPress={onClose} />
      </View>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {full ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <Scroller alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </Scroller>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingLeft: space.margin,
    paddingRight: space.sm,
  },
  toolbar: {
    paddingHorizontal: space.margin,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    gap: space.sm,
  },
  content: {
    paddingHorizontal: space.margin,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    gap: space.margin,
  },
  footer: {
    paddingHorizontal: space.margin,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    gap: space.sm,
  },
});
