import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useGoBack } from '@/components/navigation/use-go-back';
import { useJoinList } from '@/components/navigation/use-join-list';

import { FragranceDetail } from './fragrance-detail';

export function FragranceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack('/');
  useJoinList(id);
  return (
    <FragranceDetail
      id={id}
      onOpen={(other) => router.push(`/fragrances/${other}`)}
      onDeleted={goBack}
    />
  );
}
