import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { stockState } from '@/domain/amounts';
import { isGone } from '@/features/collection/fragrance-words';
import { changeStatus } from '@/store/commands/fragrances';
import type { FragranceSummary } from '@/store/queries/summary';
import { useCommands } from '@/store/use-commands';

import { CardNotice } from './card-section';

/** What to do about a container that a wear has emptied. */
export function StockNotice({ fragrance }: { fragrance: FragranceSummary }): ReactElement | null {
  const { run, failure } = useCommands();
  const { id, name } = fragrance;
  const state = stockState(fragrance);
  if (isGone(fragrance) || (state !== 'empty' && state !== 'negative')) return null;
  const finish = { label: 'Mark finished', onPress: () => run(changeStatus, [id], 'finished') };
  const correct = { label: 'Add correction', onPress: () => router.navigate(`/fragrances/${id}`) };
  return (
    <>
      <CardNotice
        tone="warning"
        message={
          state === 'empty'
            ? `That was the last of ${name}.`
            : `${name} is below zero. If some is left, correct its level.`
        }
        actions={state === 'empty' ? [finish] : [finish, correct]}
      />
      {failure && <CardNotice tone="error" message={failure.message} />}
    </>
  );
}
