import { lazy, Suspense, type ReactElement } from 'react';

import { Loading } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';

// The parsers and their tables are large, and most launches never need them.
const ImportFlow = lazy(async () => ({
  default: (await import('./import-flow')).ImportFlow,
}));

export function ImportScreen(): ReactElement {
  return (
    <Suspense
      fallback={
        <Screen>
          <Loading />
        </Screen>
      }
    >
      <ImportFlow />
    </Suspense>
  );
}
