import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/text/text';
import { useAnnouncement } from '@/ui/text/use-announcement';

/** Tells a screen reader what everyone else can see. Keep it mounted, and change the message. */
export function SpokenStatus({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="status" style={styles.unseen}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
