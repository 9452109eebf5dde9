import type { ReactElement } from 'react';

import type { TodayWear } from '@/store/queries/today';

import { CardNotice } from './card-section';
import { namesOf } from './wear-words';

export function UndoneNotice({
  wear,
  onPutBack,
}: {
  wear: TodayWear;
  onPutBack: () => void;
}): ReactElement {
  return (
    <CardNotice
      tone="success"
      message={`Removed the wear of ${namesOf(wear).join(' + ')}.`}
      actions={[{ label: 'Put it back', onPress: onPutBack }]}
    />
  );
}
