import type { ReactElement } from 'react';

import { deferred } from '@/deferred/deferred';
import { NotFoundScreen } from '@/shell/problem-screens';

const RankingScreen = deferred('RankingScreen');

export default function RankingRoute(): ReactElement {
  return <RankingScreen notFound={<NotFoundScreen />} />;
}
