import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../graphics/icon';
import { Text } from '../text/text';
import { useAnnouncement } from '../text/use-announcement';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Button, type ButtonProps } from '../controls/button';

interface NoticeProps {
  tone?: 'info' | 'success' | 'warning' | 'error';
  title?: string;
  message?: string;
  actions?: readonly Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'aria-label'>[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  title,
  message,
  actions,
  style,
  children,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const failed = tone === 'error';
  useAnnouncement(tone === 'info' ? undefined : [title, message].filter(Boolean).join('. '));
  return (
    <View
      role={failed ? 'alert' : 'status'}
      style={[styles.notice, failed && styles.failed, style]}
    >
      <Icon name={tone} tone={failed ? 'danger' : 'accent'} />
      <View style={styles.words}>
        {title ? (
          <Text preset="button" tone={failed ? 'danger' : 'ink'}>
            {title}
          </Text>
        ) : null}
        {message ? <Text preset="callout">{message}</Text> : null}
        {children}
        {actions?.length ? (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" {...action} style={styles.action} />
            ))}
          </View>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: 14,
    backgroundColor: colors.selected,
    borderRadius: radius.input,
  },
  failed: { backgroundColor: colors.surface, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  words: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.margin,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  action: { justifyContent: 'flex-start' },
}));
