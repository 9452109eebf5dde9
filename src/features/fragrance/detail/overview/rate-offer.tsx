import type { ReactElement } from 'react';

import { changeSprayRate } from '@/store/fragrances/commands';
import type { Overview } from '@/store/journal/overview';
import { declineRate } from '@/store/journal/rate-offer';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { FieldError } from '@/ui/controls/labelled';
import { Notice } from '@/ui/messages/notice';

export function RateOffer({ fragrance, rateOffer }: Overview): ReactElement | null {
  const format = useFormat();
  const { run, failure } = useCommands();
  if (!rateOffer) return null;
  const { rate, sprays, used, levelId } = rateOffer;
  return (
    <Notice
      tone="success"
      title={`That is ${format.sprayRate(rate)} a spray. Use it?`}
      message={`By the level that you set, ${format.count(sprays, 'spray')} took ${format.ml(used)} ml. Wears already logged keep their amounts.`}
      actions={[
        {
          label: `Use ${format.sprayRate(rate)}`,
          onPress: () => void run(changeSprayRate, fragrance.id, rate),
        },
        {
          label: `Keep ${format.sprayRate(fragrance.sprayRate)}`,
          onPress: () => void run(declineRate, levelId),
        },
      ]}
    >
      <FieldError message={failure?.message} />
    </Notice>
  );
}
