import { useState, type ReactElement } from 'react';

import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { useLiveQuery } from '@/store/react/use-live-query';
import { getStepSummary } from '@/store/tidy/last-step';
import { undoTidying } from '@/store/tidy/undo';
import { Notice } from '@/ui/messages/notice';
import { toast } from '@/ui/messages/toast';

/** The last step of tidying, with the way back. */
export function UndoNotice({ onUndone }: { onUndone?: () => void }): ReactElement | null {
  const format = useFormat();
  const summary = useLiveQuery(getStepSummary);
  const { run, failure } = useCommands();
  const [staying, setStaying] = useState(0);

  async function undo(): Promise<void> {
    const attempt = await run(undoTidying);
    if (!attempt.ok) return;
    if (attempt.result.staying > 0) return setStaying(attempt.result.staying);
    toast('Undone');
    onUndone?.();
  }

  if (!summary) {
    const message = `Undone, apart from ${format.count(staying, 'wear')} whose fragrances or sprays you have changed since.`;
    return staying > 0 ? <Notice tone="warning" message={message} /> : null;
  }
  return (
    <Notice
      tone={failure ? 'error' : 'success'}
      message={failure?.message ?? summary}
      actions={[{ label: 'Undo', onPress: () => void undo() }]}
    />
  );
}
