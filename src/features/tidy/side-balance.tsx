import type { ReactElement } from 'react';

import { BalanceChange } from '@/components/correction/balance-change';
import { Row } from '@/ui/layout/layout';
import type { Side } from '@/store/tidy/transfer';
import { Text } from '@/ui/text/text';

interface Props {
  label: string;
  side: Side;
  keepLevels: boolean;
}

export function SideBalance({ label, side, keepLevels }: Props): ReactElement {
  const { tracked, before, after, shift } = side;
  if (tracked) {
    return <BalanceChange label={label} from={before} to={after + (keepLevels ? 0 : shift)} />;
  }
  return (
    <Row spread>
      <Text preset="callout" tone="secondary">
        {label}
      </Text>
      <Text preset="meta">Amount not tracked</Text>
    </Row>
  );
}
