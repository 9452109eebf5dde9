import type { ReactElement } from 'react';

import type { Amount } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import { Row } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';

interface Props {
  label: string;
  from: Amount;
  /** Null until there is something to work it out from. */
  to: Amount | null;
}

/** In ml whatever the chosen unit, like the amount that is typed and the ledger. */
export function BalanceChange({ label, from, to }: Props): ReactElement {
  const { ml } = useFormat();
  const belowZero = (to ?? from) < 0;
  const spoken = to === null ? `${ml(from)} ml` : `from ${ml(from)} to ${ml(to)} ml`;
  return (
    <Row
      spread
      accessible
      role="group"
      aria-label={`${label}, ${spoken}${belowZero ? ', below zero' : ''}`}
    >
      <Text preset="callout" tone="secondary">
        {label}
      </Text>
      <Text preset="amount">
        {belowZero && (
          <Span preset="caption" tone="danger" strong>
            {'Below zero  '}
          </Span>
        )}
        {to !== null && <Span tone="secondary">{`${ml(from)} → `}</Span>}
        <Span strong>{`${ml(to ?? from)} ml`}</Span>
      </Text>
    </Row>
  );
}
