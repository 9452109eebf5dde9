import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/controls/button';
import { Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { useAnnouncement } from '@/ui/text/use-announcement';
import { space } from '@/ui/theme/tokens';

import { useCardStyles } from './card-styles';

interface Props {
  message: string;
  /** The way back. */
  action: string;
  onPress: () => void;
}

/** A step that asks no question says what it did, and can itself be taken back. */
export function ReversibleLine({ message, action, onPress }: Props): ReactElement {
  const card = useCardStyles();
  useAnnouncement(message);
  return (
    <Row wrap={false} style={[card.band, styles.line]}>
      <Text preset="meta" role="status" style={styles.message}>
        {message}
      </Text>
      <Button variant="text" small label={action} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg },
  message: { flex: 1, paddingVertical: space.sm },
});
