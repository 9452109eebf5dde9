import type { ReactElement } from 'react';

import { CollectionScreen } from '@/features/collection/collection-screen';
import { FragrancePane } from '@/features/fragrance/detail/fragrance-detail';

export default function CollectionRoute(): ReactElement {
  return <CollectionScreen detail={(id) => <FragrancePane id={id} />} />;
}
