import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '@/ui/empty-state';
import { Facts, type Fact } from '@/ui/facts';
import type { IconName } from '@/ui/icon';
import { Card, Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  facts: readonly Fact[];
}

export function StatusCard({ icon, title, detail, facts }: Props): ReactElement {
  return (
    <Card>
      <Column>
        <Row gap="md" wrap={false}>
          <IconDisc icon={icon} />
          <View style={styles.words}>
            <Text preset="heading" heading={2}>
              {title}
            </Text>
            <Text preset="meta">{detail}</Text>
          </View>
        </Row>
        <Divider />
        <Facts facts={facts} columns={2} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
