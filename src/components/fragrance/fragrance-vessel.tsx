import type { ReactElement } from 'react';

import { fillFraction, type Stock } from '@/domain/amounts';
import type { Fragrance } from '@/domain/model';
import { tintOf } from '@/domain/scents';
import { Vessel } from '@/ui/graphics/vessel';

import { isGone } from './fragrance-words';

interface Props {
  fragrance: Stock &
    Pick<Fragrance, 'house' | 'name' | 'format' | 'status'> &
    Partial<Pick<Fragrance, 'color'>>;
  height?: number;
  marks?: boolean;
}

export function FragranceVessel({ fragrance, ...drawing }: Props): ReactElement {
  return (
    <Vessel
      format={fragrance.format}
      level={fillFraction(fragrance)}
      tint={tintOf(fragrance)}
      gone={isGone(fragrance)}
      {...drawing}
    />
  );
}
