import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useGoBack } from '@/components/navigation/use-go-back';

import { WearDetail } from './wear-detail';

export function WearDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack('/wears');
  return <WearDetail id={id} back={{ label: 'Back', onPress: goBack }} onDeleted={goBack} />;
}
