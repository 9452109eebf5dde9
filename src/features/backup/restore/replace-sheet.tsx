import type { ReactElement } from 'react';

import { SettingChanges } from '@/components/jobs/setting-changes';
import { countsText } from '@/components/jobs/words';
import type { Difference } from '@/domain/backup/merge/differences';
import type { RestorePreview } from '@/store/backup/jobs';
import { useFormat } from '@/store/react/settings-provider';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';
import type { SheetState } from '@/ui/sheet/sheet';

interface Props extends SheetState {
  preview: RestorePreview;
  onConfirm: () => void;
}

export function ReplaceSheet({ preview, ...sheet }: Props): ReactElement {
  const { differences, conflicts, snapshot, backup } = preview;
  const { fragrances, wears, entries } = differences;
  const format = useFormat();
  const lacking = countsText(
    {
      fragrances: fragrances.deleted.length,
      wears: wears.deleted.length,
      entries: entries.deleted.length,
    },
    format,
  );
  const editedHere = ({ edited }: Difference): number =>
    edited.filter((id) => conflicts.later.get(id) !== 'backup').length;
  const edits = countsText(
    { fragrances: editedHere(fragrances), wears: editedHere(wears) },
    format,
  );
  const sentences = [
    'Everything on this device is erased, and the backup takes its place.',
    lacking && `The backup lacks ${lacking} that you have now.`,
    edits && `Your later edits to ${edits} will be lost.`,
    'A copy of the present data is kept, so you can undo this.',
  ];
  return (
    <ConfirmSheet
      {...sheet}
      title="Replace all data?"
      message={sentences.filter(Boolean).join(' ')}
      typedWord="REPLACE"
      confirmLabel="Replace everything"
      danger
    >
      <SettingChanges before={snapshot.data} after={backup.data} />
    </ConfirmSheet>
  );
}
