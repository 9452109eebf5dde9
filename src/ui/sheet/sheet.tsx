import { useIsFocused } from 'expo-router';
import { use, useLayoutEffect, useRef, useState, type ReactElement } from 'react';

import { SheetPhase, useSheetStack, type SheetContent } from './sheet-stack';
import { coverLastPress } from './tap-shield';

/** What the owner of any kind of sheet gives it. */
export interface SheetState {
  open: boolean;
  onClose: () => void;
  /** Runs once the sheet is out of the way, also if its owner has gone meanwhile. */
  onClosed?: () => void;
}

export type SheetProps = SheetState & SheetContent;

/**
 * The host draws it, so it can be written anywhere, but its content is outside the screen's route.
 * The content is mounted afresh at each opening.
 */
export function Sheet({ open, onClosed, ...content }: SheetProps): ReactElement | null {
  const latest = useRef(onClosed);
  useLayoutEffect(() => {
    // A sheet that has been opened again, or only made way for a screen, is not closed.
    latest.current = open ? undefined : onClosed;
    return () => void (latest.current = onClosed);
  });
  return open ? <OpenSheet content={content} onClosed={() => latest.current?.()} /> : null;
}

interface OpenSheetProps {
  content: SheetContent;
  onClosed: () => void;
}

/** It makes way for a screen that covers its own, and leaves with a sheet around it. */
function OpenSheet(props: OpenSheetProps): ReactElement | null {
  const orphaned = use(SheetPhase) === 'leaving';
  return useIsFocused() && !orphaned ? <HostedSheet {...props} /> : null;
}

let openings = 0;
const nextOpening = (): number => ++openings;

function HostedSheet({ content, onClosed }: OpenSheetProps): null {
  const stack = useSheetStack();
  const [id] = useState(nextOpening);
  useLayoutEffect(() => stack.show(id, content, onClosed));
  useLayoutEffect(() => {
    coverLastPress();
    return () => {
      coverLastPress();
      stack.hide(id);
    };
  }, [stack, id]);
  return null;
}

export interface SheetControl {
  open(): void;
  /** `then` may bring up something of the system's, such as the share sheet or a file picker. */
  close(then?: () => void): void;
  props: SheetState;
}

export function useSheet(): SheetControl {
  const [open, setOpen] = useState(false);
  const next = useRef<() => void>(undefined);
  return {
    open() {
      next.current = undefined;
      setOpen(true);
    },
    close(then) {
      if (!open) return then?.();
      next.current = then;
      setOpen(false);
    },
    props: { open, onClose: () => setOpen(false), onClosed: () => next.current?.() },
  };
}
