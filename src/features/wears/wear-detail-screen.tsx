import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useGoBack } from '@/features/shell/use-go-back';

import { WearDetail } from './parts/wear-detail';

export function WearDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack('/wears');
  return <WearDetail id={id} back={{ label: 'Back', onPress: goBack }} onDeleted={goBack} />;
}
