import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/controls/button';
import { Vessel } from '@/ui/graphics/vessel';
import { EmptyState } from '@/ui/screen/empty-state';
import { usePane } from '@/ui/screen/split-view';

export function FragranceGone(): ReactElement {
  const { besideList } = usePane();
  return (
    <EmptyState
      picture={<Vessel format="bottle" level={null} gone height={88} />}
      title="This fragrance isn’t here"
      message="It has been deleted, or was never on this device."
    >
      {!besideList && <Button label="Go to Collection" onPress={() => router.dismissTo('/')} />}
    </EmptyState>
  );
}
