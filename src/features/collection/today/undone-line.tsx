import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TodayWear } from '@/store/wears/today';
import { Button } from '@/ui/controls/button';
import { Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { useAnnouncement } from '@/ui/text/use-announcement';
import { space } from '@/ui/theme/tokens';

import { useCardStyles } from './card-styles';
import { namesOf } from './wear-words';

/** Undo asks no question, so it says what it did and can itself be taken back. */
export function UndoneLine({
  wear,
  onPutBack,
}: {
  wear: TodayWear;
  onPutBack: () => void;
}): ReactElement {
  const card = useCardStyles();
  const message = `Wear removed: ${namesOf(wear).join(' + ')}`;
  useAnnouncement(message);
  return (
    <Row wrap={false} style={[card.band, styles.line]}>
      <Text preset="meta" role="status" style={styles.message}>
        {message}
      </Text>
      <Button variant="text" small label="Put it back" onPress={onPutBack} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg },
  message: { flex: 1, paddingVertical: space.sm },
});
