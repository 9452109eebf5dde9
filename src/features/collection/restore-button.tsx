import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/ui/controls/button';

/** Goes to Backup & Restore, which opens the file picker at once. */
export function RestoreButton({ variant = 'tonal' }: Pick<ButtonProps, 'variant'>): ReactElement {
  return (
    <Button
      label="Restore"
      icon="restore"
      variant={variant}
      onPress={() => router.push('/settings/backup?restore=1')}
    />
  );
}
