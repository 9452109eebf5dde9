import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="search"
        title="Nothing here"
        message="This link doesn’t lead to any page of the app."
      >
        <Button label="Go to Collection" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
