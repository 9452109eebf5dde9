import type { ReactElement } from 'react';

import type { Stock } from '@/domain/amounts';
import type { Fragrance } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import { Span, Text } from '@/ui/text/text';

import { balanceText, isGone, stockWarning } from './fragrance-words';

/** The amount left, after a word of warning where one is due. */
export function FragranceBalance({
  fragrance,
}: {
  fragrance: Stock & Pick<Fragrance, 'status'>;
}): ReactElement {
  const format = useFormat();
  const warning = stockWarning(fragrance);
  const quiet = isGone(fragrance) || !fragrance.tracked;
  return (
    <Text
      preset={fragrance.tracked ? 'amount' : 'meta'}
      tone={quiet ? 'secondary' : 'ink'}
      align="right"
    >
      {warning && <Span preset="caption" tone="danger" strong>{`${warning} `}</Span>}
      {balanceText(fragrance, format)}
    </Text>
  );
}
