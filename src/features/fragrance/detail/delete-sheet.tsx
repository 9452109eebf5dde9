import { useState, type ReactElement } from 'react';

import { FinishSheet } from '@/components/correction/finish-sheet';
import { useLevelQuestion } from '@/components/correction/use-level-question';
import { deleteFragrance, getReturnable } from '@/store/fragrances/delete';
import type { FragranceDetail } from '@/store/fragrances/detail';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { toast } from '@/ui/messages/toast';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';
import { Sheet, type SheetState } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';

interface Props extends SheetState {
  fragrance: FragranceDetail;
  onDeleted: () => void;
}

function ConfirmDelete({ fragrance: { id, name }, onClose, onDeleted }: Props): ReactElement {
  const format = useFormat();
  const { run, failure } = useCommands();
  const { withAnswers, levelSheet } = useLevelQuestion();
  const returnable = useLiveQuery(getReturnable, id);
  const [returning, setReturning] = useState(true);
  const sources = returnable?.sourceNames.join(' and ');

  async function remove(): Promise<void> {
    if (!(await withAnswers(id, (chosen) => run(deleteFragrance, id, returning, chosen)))) return;
    onDeleted();
    toast('Deleted');
  }

  const origin = sources ? `Its liquid came from ${sources}. ` : '';
  return (
    <>
      <ConfirmSheet
        open={returnable !== undefined}
        title={`Delete ${name}?`}
        message={`${origin}Its ledger is deleted with it. This can’t be undone.`}
        confirmLabel="Delete"
        danger
        error={failure?.message}
        onConfirm={remove}
        onClose={onClose}
      >
        {returnable && (
          <SwitchRow
            label="Return its liquid"
            detail={`${format.signedMl(returnable.amount)} ml in ${sources}`}
            value={returning}
            onChange={setReturning}
          />
        )}
      </ConfirmSheet>
      {levelSheet}
    </>
  );
}

export function DeleteSheet(props: Props): ReactElement | null {
  const { fragrance, open, onClose } = props;
  const { name, wearCount } = fragrance;
  const format = useFormat();
  if (wearCount === 0) return open ? <ConfirmDelete {...props} /> : null;

  const sheet = { open, onClose, title: 'This fragrance can’t be deleted' };
  const why = `${name} is in ${format.count(wearCount, 'wear')}.`;
  if (fragrance.status === 'finished') {
    return (
      <Sheet {...sheet} footer={<Button label="OK" onPress={onClose} />}>
        <Text tone="secondary">{`${why} It is marked finished already. To delete it, first delete its wears.`}</Text>
      </Sheet>
    );
  }
  return (
    <FinishSheet
      {...sheet}
      fragrance={fragrance}
      message={`${why} You can set its status to finished instead, which keeps its history.`}
    />
  );
}
