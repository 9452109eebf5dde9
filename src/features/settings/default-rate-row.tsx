import { useState, type ReactElement } from 'react';

import { checked, numberFields, typedNumber } from '@/domain/fields';
import { RuleError } from '@/domain/rule-error';
import type { Store } from '@/store/db/store';
import { useFormat, useSettings } from '@/store/react/settings-provider';
import { changeSetting } from '@/store/settings/commands';
import { ListRow } from '@/ui/controls/list-row';

import { EditSheet } from './edit-sheet';

const RATE = numberFields.sprayRate;

async function saveRate(store: Store, text: string): Promise<void> {
  const rate = checked(typedNumber(RATE), text);
  if (rate === null) throw new RuleError(RATE.rangeMessage);
  await changeSetting(store, 'defaultMlPerSpray', rate);
}

export function DefaultRateRow(): ReactElement {
  const rate = useSettings().defaultMlPerSpray;
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="spray"
        label="Default ml per spray"
        value={format.sprayRate(rate)}
        onPress={() => setOpen(true)}
      />
      <EditSheet
        title="Default spray"
        initial={open ? format.editable(rate, RATE.decimals) : undefined}
        field={{
          label: 'Default ml per spray',
          unit: 'ml',
          inputMode: 'decimal',
          hint: 'For fragrances that you add from now on. The others keep their own rate.',
        }}
        save={saveRate}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
