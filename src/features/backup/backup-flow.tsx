import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { Steps } from '@/components/navigation/steps';
import type { RestorePreview } from '@/store/backup/jobs';

import { BackupScreen, type Outcome } from './backup-screen';
import { PreviewScreen } from './restore/preview-screen';

export function BackupFlow(): ReactElement {
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [outcome, setOutcome] = useState<Outcome>(null);
  const dropPreview = useCallback(() => setPreview(null), []);

  function showPreview(checked: RestorePreview): void {
    setPreview(checked);
    router.navigate('/settings/backup/preview');
  }

  const steps = {
    index: (
      <BackupScreen
        outcome={outcome}
        onOutcome={setOutcome}
        onChecked={showPreview}
        onReturn={dropPreview}
      />
    ),
    preview: preview && <PreviewScreen preview={preview} onRestored={setOutcome} />,
  };
  return <Steps start="/settings/backup" steps={steps} />;
}
