import type { ReactElement } from 'react';

import { useStorageRisk } from '@/platform/storage';
import { Notice } from '@/ui/messages/notice';

const ADVICE = {
  installable:
    'It hasn’t agreed to keep your data. Back up, then choose Install or Add to Home Screen in its menu. If the installed app starts empty, restore the backup there.',
  installed: 'It hasn’t agreed to keep your data when space runs low. Back up often.',
};

export function StorageNotice(): ReactElement | null {
  const risk = useStorageRisk();
  return (
    risk && (
      <Notice tone="warning" title="This browser may erase your data" message={ADVICE[risk]} />
    )
  );
}
