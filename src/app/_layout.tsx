import type { ReactElement } from 'react';

import { deferred, warmUp } from '@/deferred/deferred';
import { ReadCollectionAhead } from '@/features/collection/read-ahead';
import { RootLayout } from '@/shell/root-layout';

export { CrashScreen as ErrorBoundary } from '@/shell/problem-screens';

const SheetWindow = deferred('SheetWindow', null);

export default function RootRoute(): ReactElement {
  return (
    <RootLayout
      readAhead={<ReadCollectionAhead />}
      sheetWindow={<SheetWindow />}
      onStarted={warmUp}
    />
  );
}
