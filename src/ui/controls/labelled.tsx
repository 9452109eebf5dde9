import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useErrorLine } from '../layout/reveal-error';
import { Text } from '../text/text';
import { useAnnouncement } from '../text/use-announcement';
import { space } from '../theme/tokens';

export function FieldError({
  message,
  id,
}: {
  message?: string;
  id?: string;
}): ReactElement | null {
  useAnnouncement(message);
  const line = useErrorLine();
  if (!message) return null;
  return (
    <View ref={line} collapsable={false}>
      <Text id={id} role="alert" preset="label" tone="danger">
        {message}
      </Text>
    </View>
  );
}

export interface LabelledProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  /** At the far end of the label's line, such as "2 of 3". */
  aside?: ReactNode;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its hint or error below. */
export function Labelled({
  label,
  hideLabel,
  aside,
  hint,
  error,
  style,
  messageId,
  children,
}: LabelledProps & { messageId?: string; children: ReactNode }): ReactElement {
  return (
    <View style={[styles.block, style]}>
      {!hideLabel && (
        <View style={styles.labelLine}>
          <Text preset="label">{label}</Text>
          {typeof aside === 'string' ? <Text preset="meta">{aside}</Text> : aside}
        </View>
      )}
      {children}
      {error ? <FieldError id={messageId} message={error} /> : null}
      {hint && !error ? (
        <Text id={messageId} preset="meta">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6, maxWidth: '100%' },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
