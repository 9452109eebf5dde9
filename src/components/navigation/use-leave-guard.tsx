import { usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DiscardSheet } from '@/ui/dialogs/discard-sheet';

interface LeaveGuard {
  /** Render it anywhere in the form's screen. */
  sheet: ReactElement;
  /** Call it after a save, just before navigating away. */
  release: () => void;
}

/** Asks before a changed form is left, by whatever way. */
export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const [released, setReleased] = useState(false);
  const [attempt, setAttempt] = useState<{ repeat: () => void }>();
  // A screen that stays after a save is guarded again from its next change.
  if (released && !dirty) setReleased(false);
  const allowLeaving = usePreventRemove(dirty && !released, setAttempt);

  function discard(): void {
    setReleased(true);
    setAttempt(undefined);
    attempt?.repeat();
  }

  return {
    release() {
      setReleased(true);
      allowLeaving();
    },
    sheet: (
      <DiscardSheet
        open={attempt !== undefined}
        onDiscard={discard}
        onKeep={() => setAttempt(undefined)}
      />
    ),
  };
}
