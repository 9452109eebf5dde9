import type { ReactElement } from 'react';

import { deferred } from '@/deferred/deferred';
import { CollectionScreen } from '@/features/collection/collection-screen';

const FragrancePane = deferred('FragrancePane');

export default function CollectionRoute(): ReactElement {
  return <CollectionScreen detail={(id) => <FragrancePane id={id} />} />;
}
