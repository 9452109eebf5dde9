import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useToday } from '@/platform/use-clock';
import { dismissReminder } from '@/store/commands/backup-log';
import { getReminder } from '@/store/queries/backup';
import { useCommands } from '@/store/use-commands';
import { useLiveQuery } from '@/store/use-live-query';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Span, Text } from '@/ui/text';
import { size, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const REASONS = {
  import: 'Your import isn’t in a backup yet.',
  time: 'Over 30 days without a backup.',
};

/** One quiet line, and nothing while no backup is due. */
export function BackupReminder({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const reason = useLiveQuery(getReminder, useToday());
  const { run, failure } = useCommands();
  if (!reason) return null;
  return (
    <Row wrap={false} gap="xs" style={style}>
      <Touchable onPress={() => router.push('/settings/backup')} style={styles.link}>
        <Icon name="backup" size={16} />
        <Text preset="meta" style={styles.words}>
          {failure?.message ?? REASONS[reason]}{' '}
          <Span tone="accent" strong>
            Back up
          </Span>
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss backup reminder"
        tone="secondary"
        onPress={() => run(dismissReminder)}
        style={styles.dismiss}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
  },
  words: { flex: 1 },
  dismiss: { marginRight: -space.md },
});
