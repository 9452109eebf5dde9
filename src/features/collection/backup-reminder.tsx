import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useToday } from '@/platform/use-clock';
import { dismissReminder } from '@/store/backup/backup-log';
import { getReminder } from '@/store/backup/queries';
import { useCommands } from '@/store/react/use-commands';
import { useLiveQuery } from '@/store/react/use-live-query';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/graphics/icon';
import { Row } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';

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
