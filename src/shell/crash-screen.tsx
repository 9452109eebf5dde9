import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ProblemScreen } from './problem-screen';

/** The error itself stays unsaid: a database's message can hold the person's text. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ProblemScreen
      icon="warning"
      title="Something went wrong"
      message="This screen couldn’t be shown. What you had saved is unchanged."
      onRetry={retry}
    />
  );
}
