import type { ErrorBoundaryProps } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { reportError } from '@/platform/errors';

import { ProblemScreen } from './problem-screen';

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
