import type { ReactElement } from 'react';

import { Button } from '@/ui/controls/button';
import type { IconName } from '@/ui/graphics/icon';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';

import { Themed } from './themed';

export interface Problem {
  icon: IconName;
  title: string;
  message: string;
}

/** Needs nothing from the database, not even the chosen appearance. */
export function ProblemScreen({
  onRetry,
  ...problem
}: Problem & { onRetry?: () => void }): ReactElement {
  return (
    <Themed appearance="system">
      <Screen>
        <EmptyState {...problem}>
          {onRetry && <Button label="Try again" onPress={onRetry} />}
        </EmptyState>
      </Screen>
    </Themed>
  );
}
