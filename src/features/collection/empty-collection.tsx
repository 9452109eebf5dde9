import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/controls/button';
import { Vessel } from '@/ui/graphics/vessel';
import { Row } from '@/ui/layout/layout';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';

import { RestoreButton } from './restore-button';

export function EmptyCollection(): ReactElement {
  return (
    <Screen title="Collection">
      <EmptyState
        title="No fragrances yet"
        message="Add a bottle, decant or sample, or bring the spreadsheet you already keep. Everything stays on this device."
        picture={
          <Row gap="xs" style={styles.collection}>
            <Vessel format="decant" level={0.45} height={96} />
            <Vessel format="bottle" level={0.7} height={128} />
            <Vessel format="sample" level={0.6} height={96} />
          </Row>
        }
      >
        <Button
          icon="add"
          label="Add fragrance"
          onPress={() => router.navigate('/fragrances/new')}
        />
        <Button
          variant="tonal"
          icon="import"
          label="Import a spreadsheet"
          onPress={() => router.navigate('/import')}
        />
        <RestoreButton variant="text" />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ collection: { alignItems: 'flex-end' } });
