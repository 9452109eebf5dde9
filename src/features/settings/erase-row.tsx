import { useState, type ReactElement } from 'react';

import { eraseAllData } from '@/store/backup/erase';
import { getTotals } from '@/store/fragrances/totals';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { useLiveQuery } from '@/store/react/use-live-query';
import { ListRow } from '@/ui/controls/list-row';
import { toast } from '@/ui/controls/toast';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';
import { Text } from '@/ui/text/text';

export function EraseRow(): ReactElement {
  const { run } = useCommands();
  const [asking, setAsking] = useState<{ error?: string }>();

  async function erase(): Promise<void> {
    const attempt = await run(eraseAllData);
    setAsking(attempt.ok ? undefined : { error: attempt.message });
    if (attempt.ok) toast('All data erased');
  }

  return (
    <>
      <ListRow
        icon="delete"
        danger
        label="Erase all data"
        trailing={null}
        onPress={() => setAsking({})}
      />
      <ConfirmSheet
        open={asking !== undefined}
        title="Erase all data?"
        typedWord="ERASE"
        confirmLabel="Erase everything"
        danger
        error={asking?.error}
        onConfirm={erase}
        onClose={() => setAsking(undefined)}
      >
        <WhatGoes />
      </ConfirmSheet>
    </>
  );
}

function WhatGoes(): ReactElement {
  const format = useFormat();
  const totals = useLiveQuery(getTotals);
  const records = totals
    ? `${format.count(totals.fragrances, 'fragrance')} and ${format.count(totals.wears, 'wear')}`
    : 'your fragrances and wears';
  return (
    <Text tone="secondary">
      This removes {records} from this device, with your settings, undo copies and cached exports.
      It can’t be undone. Backups that you saved elsewhere stay.
    </Text>
  );
}
