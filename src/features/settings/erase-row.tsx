import { useState, type ReactElement } from 'react';

import { useSubmit } from '@/components/use-submit';
import { eraseAllData } from '@/store/backup/erase';
import { getTotals } from '@/store/fragrances/collection';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { ListRow } from '@/ui/controls/list-row';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';

export function EraseRow(): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="delete"
        danger
        label="Erase all data"
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {asking && <EraseSheet onClose={() => setAsking(false)} />}
    </>
  );
}

function EraseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const format = useFormat();
  const totals = useLiveQuery(getTotals);
  const { submit, failure } = useSubmit({ close: onClose, done: 'All data erased' });
  const records = totals
    ? `${format.count(totals.fragrances, 'fragrance')} and ${format.count(totals.wears, 'wear')}`
    : 'your fragrances and wears';
  return (
    <ConfirmSheet
      open
      title="Erase all data?"
      message={`This removes ${records} from this device, with your settings, undo copies and cached exports. It can’t be undone. Backups that you saved elsewhere stay.`}
      typedWord="ERASE"
      confirmLabel="Erase everything"
      danger
      error={failure?.message}
      onConfirm={() => submit(eraseAllData)}
      onClose={onClose}
    />
  );
}
