import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '../graphics/icon';
import { Text } from '../text/text';
import { makeStyles, useColors } from '../theme/theme';
import { space } from '../theme/tokens';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** A drawing in place of the icon, such as a Vessel. */
  picture?: ReactNode;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  picture,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {picture ?? (icon && <IconDisc icon={icon} size={64} />)}
      <View style={styles.words}>
        <Text preset="heading" heading={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text preset="callout" tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function IconDisc({ icon, size = 44 }: { icon: IconName; size?: number }): ReactElement {
  return (
    <View style={[useStyles().disc, { width: size, height: size, borderRadius: size / 2 }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} tone="accent" />
    </View>
  );
}

const SPINNER_DELAY_MS = 250;

/** Blank at first, so that a quick load shows no flash of a spinner. */
export function Loading(): ReactElement {
  const colors = useColors();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={useStyles().state}>
      {slow && <ActivityIndicator aria-label="Loading" color={colors.liquid} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.margin,
    paddingHorizontal: space.margin,
    paddingVertical: 40,
  },
  words: { gap: space.sm, width: '100%', maxWidth: 340 },
  actions: { gap: space.sm, width: '100%', maxWidth: 280 },
  disc: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.selected },
}));
