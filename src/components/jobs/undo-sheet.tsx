import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { previewUndo, type UndoPreview } from '@/store/backup/jobs';
import { bringBackCopy } from '@/store/backup/restore';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Column, Row } from '@/ui/layout/layout';
import { Sheet } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';

import { BalanceChanges } from './balance-changes';
import { JobProgress } from './job-progress';
import { RecordList } from './record-list';
import { SettingChanges } from './setting-changes';
import { useLongJob } from './use-long-job';
import { CHANGE_KINDS, changeText } from './words';

const WORDS = {
  added: { title: 'Added since', fate: 'will be removed' },
  edited: { title: 'Edited since', fate: 'will be as before' },
  deleted: { title: 'Deleted since', fate: 'will come back' },
};

function ChangesSince({ since, balances, nameOf, snapshot, copy }: UndoPreview): ReactElement {
  const format = useFormat();
  const kinds = CHANGE_KINDS.filter((kind) => changeText(since, kind, format));
  return (
    <Column gap="lg">
      {kinds.length === 0 && <Text>Nothing has changed since this copy was made.</Text>}
      {kinds.map((kind) => (
        <Column key={kind} gap="xs">
          <SectionHeading title={WORDS[kind].title} />
          <Text preset="callout">{`${changeText(since, kind, format)} ${WORDS[kind].fate}.`}</Text>
          <RecordList ids={[...since.fragrances[kind], ...since.wears[kind]]} nameOf={nameOf} />
        </Column>
      ))}
      {balances.length > 0 && <BalanceChanges changes={balances} />}
      <SettingChanges before={snapshot.data} after={copy.data} />
      <Text preset="meta">The present data is copied first, so you can return to it.</Text>
    </Column>
  );
}

interface Props {
  /** The sheet is open while there is one. */
  copyId: number | null;
  onClose: () => void;
  onUndone: () => void;
}

/** Says what has changed since a copy was made, and brings it back. */
export function UndoSheet({ copyId, onClose, onUndone }: Props): ReactElement {
  const job = useLongJob();
  const [preview, setPreview] = useState<UndoPreview | null>(null);
  const busy = job.progress !== null;

  const compare = useEffectEvent((id: number) => {
    void job
      .run('Comparing with the copy…', (store, onProgress) => previewUndo(store, id, onProgress))
      .then(setPreview);
  });
  useEffect(() => {
    if (copyId !== null) compare(copyId);
  }, [copyId]);

  function close(): void {
    setPreview(null);
    onClose();
  }

  async function undo(): Promise<void> {
    const outcome = await job.run('Bringing the copy back…', (store, onProgress) =>
      bringBackCopy(store, preview!.copy, { previewed: preview!, onProgress }),
    );
    if (!outcome) return;
    close();
    onUndone();
  }

  return (
    <Sheet
      open={copyId !== null}
      title="Go back to this copy?"
      onClose={() => !busy && close()}
      footer={
        <Row>
          <Button grow variant="tonal" label="Cancel" disabled={busy} onPress={close} />
          <Button grow label="Bring it back" disabled={busy || !preview} onPress={undo} />
        </Row>
      }
    >
      {job.failure && <Notice tone="error" message={job.failure} />}
      {job.progress ? <JobProgress {...job.progress} /> : preview && <ChangesSince {...preview} />}
    </Sheet>
  );
}
