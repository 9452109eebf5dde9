import { useRef, useState } from 'react';

import { useCommands, type CommandRunner } from '@/store/react/use-commands';
import { toast } from '@/ui/messages/toast';

export interface Ending {
  /** Closes the sheet, or leaves the form. */
  close: () => void;
  /** The toast's words. */
  done?: string;
}

interface Submitter extends Pick<CommandRunner, 'failure'> {
  submit: CommandRunner['run'];
  busy: boolean;
}

/**
 * Runs a command and, once the screens have read the change, closes and reports. After a failure
 * everything stays as it is. A second tap meanwhile gets the outcome of the first.
 */
export function useSubmit({ close, done }: Ending): Submitter {
  const { run, failure } = useCommands();
  const [busy, setBusy] = useState(false);
  const pending = useRef<Promise<unknown>>(undefined);

  const submit: Submitter['submit'] = (command, ...args) => {
    setBusy(true);
    if (!pending.current)
      pending.current = run(command, ...args).then((attempt) => {
        pending.current = undefined;
        setBusy(false);
        if (attempt.ok) close();
        if (attempt.ok && done) toast(done);
        return attempt;
      });
    return pending.current as ReturnType<typeof submit<typeof args, never>>;
  };

  return { submit, busy, failure };
}
