import { useState, type ReactElement } from 'react';

import { useGuardedJob } from '@/components/jobs/use-guarded-job';
import { Button } from '@/ui/controls/button';
import { Field } from '@/ui/fields/field';
import { RevealError } from '@/ui/layout/reveal-error';
import { Screen } from '@/ui/screen/screen';

import { openPasted, type OpenedFile } from '../opened-file';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onOpen: (opened: OpenedFile) => void;
  onBack: () => void;
}

export function PasteStep({ text, onChangeText, onOpen, onBack }: Props): ReactElement {
  const job = useGuardedJob();
  const [attempts, setAttempts] = useState(0);
  const blank = !text.trim();

  async function read(): Promise<void> {
    const opened =
      !blank &&
      (await job.run('Reading the list…', (_, onProgress) => openPasted(text, onProgress)));
    if (opened) onOpen(opened);
    else setAttempts(attempts + 1);
  }

  return (
    <Screen
      title="Paste a list"
      back={{ label: 'Import', onPress: onBack }}
      footer={<Button label="Continue" busy={!!job.progress} onPress={read} />}
    >
      <Field
        label="Your list"
        hint="One fragrance to a line, or cells copied from a spreadsheet."
        placeholder={'Dior - Dune EDT 50 ml\nLe Labo - Santal 33 (sample)'}
        multiline
        autoFocus
        autoCorrect={false}
        value={text}
        onChangeText={onChangeText}
        error={attempts > 0 && blank ? 'Paste or type at least one line.' : job.failure}
      />
      <RevealError attempts={attempts} />
    </Screen>
  );
}
