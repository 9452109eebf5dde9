import { useState, type ReactElement } from 'react';

import { UndoSheet } from '@/components/jobs/undo-sheet';
import { countsText, momentText } from '@/components/jobs/words';
import { listUndoCopies } from '@/store/backup/queries';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { ListRow } from '@/ui/controls/list-row';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Column } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';

export function UndoCopies({ onUndone }: { onUndone: () => void }): ReactElement | null {
  const copies = useLiveQuery(listUndoCopies);
  const format = useFormat();
  const [chosen, setChosen] = useState<number | null>(null);
  if (!copies?.length) return null;
  return (
    <Column gap="xs">
      <SectionHeading title="Earlier copies" />
      <Text preset="meta">
        Your data as it was before each of the last five restores, imports and undos. They are on
        this device only, so they are no backup.
      </Text>
      {copies.map(({ id, action, createdAt, fragrances, wears }) => (
        <ListRow
          key={id}
          icon="undo"
          label={`Before the ${action}`}
          aria-label={`Before the ${action} of ${momentText(createdAt, format)}`}
          detail={`${momentText(createdAt, format)} · ${countsText({ fragrances, wears }, format) || 'No fragrances'}`}
          onPress={() => setChosen(id)}
        />
      ))}
      <UndoSheet copyId={chosen} onClose={() => setChosen(null)} onUndone={onUndone} />
    </Column>
  );
}
