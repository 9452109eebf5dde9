import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import { createSheetStack, SheetStackContext } from './sheet-stack';
import { TapArea } from './tap-shield';

interface Props {
  /** A `SheetWindow`. It is passed in so that its gesture and animation libraries can load later. */
  window: ReactElement;
  children: ReactNode;
}

/** Goes around the app, and shows the sheets' window while there is a sheet. */
export function SheetHost({ window, children }: Props): ReactElement {
  const [stack] = useState(createSheetStack);
  const inUse = useSyncExternalStore(stack.subscribe, () => {
    const { sheets, modal } = stack.getState();
    return sheets.length > 0 || modal !== 'absent';
  });
  return (
    <SheetStackContext value={stack}>
      <TapArea>
        {children}
        {inUse && window}
      </TapArea>
    </SheetStackContext>
  );
}
