import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getWear } from '@/store/queries/wears';
import { useLiveQuery } from '@/store/use-live-query';
import { Loading } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { MissingWear } from './parts/missing-wear';
import { WearForm } from './parts/wear-form';
import { savedWearValues } from './parts/wear-values';

export function EditWearScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const wear = useLiveQuery(getWear, id);
  if (wear === undefined)
    return (
      <Screen>
        <Loading />
      </Screen>
    );
  if (wear === null) return <MissingWear />;
  return <WearForm key={wear.id} id={wear.id} saved={wear} initial={savedWearValues(wear)} />;
}
