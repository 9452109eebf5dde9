import type { ReactElement } from 'react';

import { useSubmit } from '@/components/use-submit';
import { changeStatus, deleteFragrance } from '@/store/fragrances/commands';
import type { FragranceDetail } from '@/store/fragrances/detail';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';
import { Sheet } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';

interface Props {
  open: boolean;
  fragrance: FragranceDetail;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteSheet({ fragrance, onDeleted, ...sheet }: Props): ReactElement {
  const { id, name, wearCount } = fragrance;
  const format = useFormat();
  const deleting = useSubmit({ close: onDeleted, done: 'Deleted' });
  const finishing = useSubmit({ close: sheet.onClose, done: 'Marked as finished' });

  if (wearCount === 0) {
    return (
      <ConfirmSheet
        {...sheet}
        title={`Delete ${name}?`}
        message="Its ledger is deleted with it. This can’t be undone."
        confirmLabel="Delete"
        danger
        error={deleting.failure?.message}
        onConfirm={() => deleting.submit(deleteFragrance, id)}
      />
    );
  }

  const title = 'This fragrance can’t be deleted';
  const why = `${name} is in ${format.count(wearCount, 'wear')}.`;
  if (fragrance.status === 'finished') {
    return (
      <Sheet {...sheet} title={title} footer={<Button label="OK" onPress={sheet.onClose} />}>
        <Text tone="secondary">{`${why} It is marked finished already. To delete it, first delete its wears.`}</Text>
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      {...sheet}
      title={title}
      message={`${why} You can set its status to finished instead, which keeps its history.`}
      confirmLabel="Mark finished"
      error={finishing.failure?.message}
      onConfirm={() => finishing.submit(changeStatus, [id], 'finished')}
    />
  );
}
