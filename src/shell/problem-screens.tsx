import { router, type ErrorBoundaryProps } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { reportError } from '@/platform/errors';
import type { StoreProblem } from '@/store/react/store-provider';
import { Button } from '@/ui/controls/button';
import type { IconName } from '@/ui/graphics/icon';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';

import { Themed } from './themed';

interface Problem {
  icon: IconName;
  title: string;
  message: string;
}

/** Needs nothing from the database, not even the chosen appearance. */
function ProblemScreen({ onRetry, ...problem }: Problem & { onRetry?: () => void }): ReactElement {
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

const PROBLEMS: Record<'newer' | 'otherTab', Problem> = {
  newer: {
    icon: 'lock',
    title: 'Update the app to continue',
    message:
      'Your data was written by a newer version of Fragrance Wear Log. It is untouched, and will open in that version or a later one.',
  },
  otherTab: {
    icon: 'layers',
    title: 'Already open in another tab',
    message:
      'Only one tab can hold your data at a time. Close the other one, and this tab carries on by itself.',
  },
};

export function StoreProblemScreen({
  problem,
  retry,
}: {
  problem: StoreProblem;
  retry: () => void;
}): ReactElement {
  if (typeof problem === 'string') return <ProblemScreen {...PROBLEMS[problem]} />;
  return (
    <ProblemScreen
      icon="warning"
      title="Your data can’t be opened"
      message={problem.unreadable}
      onRetry={retry}
    />
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const [line] = useState(() => reportError(error));
  return (
    <ProblemScreen
      icon="warning"
      title="Something went wrong"
      message={`This screen couldn’t be shown. What you had saved is unchanged.\nDetail: ${line}`}
      onRetry={retry}
    />
  );
}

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
