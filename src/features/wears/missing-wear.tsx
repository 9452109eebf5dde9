import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { usePane } from '@/ui/screen/split-view';

export function MissingWear(): ReactElement {
  const { besideList, back } = usePane();
  return (
    <Screen>
      <EmptyState
        icon="log"
        title="Wear not found"
        message="This wear has been deleted, or is not on this device."
      >
        {!besideList && !back && (
          <Button label="Go to Wear Log" onPress={() => router.dismissTo('/wears')} />
        )}
      </EmptyState>
    </Screen>
  );
}
