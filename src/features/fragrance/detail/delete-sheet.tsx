import type { ReactElement } from 'react';

import { changeStatus, deleteFragrance } from '@/store/fragrances/commands';
import type { FragranceDetail } from '@/store/fragrances/detail';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { Button } from '@/ui/controls/button';
import { toast } from '@/ui/controls/toast';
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
  const { run, failure } = useCommands();

  async function remove(): Promise<void> {
    if (!(await run(deleteFragrance, id)).ok) return;
    sheet.onClose();
    toast('Deleted');
    onDeleted();
  }

  async function finish(): Promise<void> {
    if (!(await run(changeStatus, [id], 'finished')).ok) return;
    sheet.onClose();
    toast('Marked as finished');
  }

  if (wearCount === 0) {
    return (
      <ConfirmSheet
        {...sheet}
        title={`Delete ${name}?`}
        message="Its ledger is deleted with it. This can’t be undone."
        confirmLabel="Delete"
        danger
        error={failure?.message}
        onConfirm={remove}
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
      error={failure?.message}
      onConfirm={finish}
    />
  );
}
