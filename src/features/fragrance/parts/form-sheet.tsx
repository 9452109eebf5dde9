import type { ReactElement } from 'react';

import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import type { SheetProps } from '@/ui/sheet-panel';

interface Props extends Omit<SheetProps, 'footer'> {
  onSave: () => void;
  failure: string | undefined;
}

export function FormSheet({ onSave, failure, ...sheet }: Props): ReactElement {
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {failure ? <Notice tone="error" message={failure} /> : null}
          <Button label="Save" onPress={onSave} />
        </>
      }
    />
  );
}
