import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import type { IconName } from '@/ui/icon';
import { Screen } from '@/ui/screen';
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
