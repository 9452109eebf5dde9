import type { ReactElement } from 'react';

import type { RestorePreview } from '@/components/jobs/jobs';
import { countsText } from '@/components/jobs/words';
import { useFormat } from '@/store/react/settings-provider';
import { ConfirmSheet } from '@/ui/dialogs/confirm-sheet';

interface Props {
  open: boolean;
  preview: RestorePreview;
  onConfirm: () => void;
  onClose: () => void;
}

export function ReplaceSheet({ preview, ...sheet }: Props): ReactElement {
  const { fragrances, wears, entries } = preview.differences;
  const lost = countsText(
    {
      fragrances: fragrances.deleted.length,
      wears: wears.deleted.length,
      entries: entries.deleted.length,
    },
    useFormat(),
  );
  const sentences = [
    'Everything on this device is erased, and the backup takes its place.',
    lost && `The backup lacks ${lost} that you have now.`,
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
    />
  );
}
