import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/ui/graphics/icon';
import { Card, Column, Divider, Row } from '@/ui/layout/layout';
import { IconDisc } from '@/ui/screen/empty-state';
import { Text } from '@/ui/text/text';
import { scalable } from '@/ui/theme/typography';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  facts: readonly { label: string; value: string }[];
}

export function StatusCard({ icon, title, detail, facts }: Props): ReactElement {
  return (
    <Card>
      <Column>
        <Row gap="md">
          <IconDisc icon={icon} />
          <View style={styles.words}>
            <Text preset="heading" heading={2}>
              {title}
            </Text>
            <Text preset="meta">{detail}</Text>
          </View>
        </Row>
        <Divider />
        <Row gap="md">
          {facts.map(({ label, value }) => (
            <View key={label} accessible style={styles.fact}>
              <Text preset="meta">{label}</Text>
              <Text preset="amount">{value}</Text>
            </View>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(160) },
  // As wide as its text, so that a date and time stay on one line.
  fact: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
