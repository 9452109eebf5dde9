import { useState, type ReactElement } from 'react';

import { Notice } from '@/ui/messages/notice';

import { UndoSheet } from './undo-sheet';

interface Props {
  /** Null where there is nothing to undo. */
  copyId: number | null;
  title: string;
  lines: readonly string[];
  onUndone?: () => void;
}

/** What a restore or an import did, with the way back. Give it `key={copyId}`. */
export function UndoableResult({ copyId, title, lines, onUndone }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const [undone, setUndone] = useState(false);
  return (
    <>
      {undone ? (
        <Notice
          tone="success"
          title="Undone"
          message="Your data is as it was before. A copy of what it replaced is kept in Backup & Restore."
        />
      ) : (
        <Notice
          tone="success"
          title={title}
          message={lines.join('\n')}
          actions={
            copyId === null ? undefined : [{ label: 'Undo', onPress: () => setAsking(true) }]
          }
        />
      )}
      <UndoSheet
        copyId={asking ? copyId : null}
        onClose={() => setAsking(false)}
        onUndone={() => {
          setUndone(true);
          onUndone?.();
        }}
      />
    </>
  );
}
