import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { FragranceDraft } from '@/domain/fragrances';
import { useGoBack } from '@/features/shell/use-go-back';
import { editFragrance } from '@/store/commands/fragrances';
import { getFragrance, type FragranceDetail } from '@/store/queries/fragrance';
import { getFullStart } from '@/store/queries/full-start';
import { useFormat } from '@/store/settings-provider';
import { useCommands } from '@/store/use-commands';
import { useLiveQuery } from '@/store/use-live-query';
import { Loading } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';

import { CorrectionSheet } from './correction-sheet';
import { formValues } from './parts/form-schema';
import { FragranceForm } from './parts/fragrance-form';
import { FragranceGone } from './parts/fragrance-gone';
import { ResizeOffer } from './parts/resize-offer';

export function EditFragranceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const fragrance = useLiveQuery(getFragrance, id);
  const goBack = useGoBack(fragrance ? `/fragrances/${id}` : '/');
  if (fragrance) return <EditForm key={fragrance.id} fragrance={fragrance} onDone={goBack} />;
  return <Screen onCancel={goBack}>{fragrance === null ? <FragranceGone /> : <Loading />}</Screen>;
}

interface EditFormProps {
  fragrance: FragranceDetail;
  onDone: () => void;
}

function EditForm({ fragrance, onDone }: EditFormProps): ReactElement {
  const { id } = fragrance;
  const { run, failure } = useCommands();
  const format = useFormat();
  const [askingLevel, setAskingLevel] = useState(false);
  const start = useLiveQuery(getFullStart, id, fragrance.size);
  const [chosen, setChosen] = useState<boolean>();
  const correctBalance = chosen ?? start?.measured === false;

  async function save(draft: FragranceDraft): Promise<boolean> {
    const { ok } = await run(editFragrance, id, draft, correctBalance);
    if (ok) toast('Saved');
    return ok;
  }

  // A first size doesn't say how much is left, so the level is asked for at once.
  async function askLevelOrLeave(): Promise<void> {
    const read = await run((store) => store.read((db) => getFragrance(db, id)));
    const saved = read.ok ? read.result : null;
    if (fragrance.size === null && saved?.size != null && !saved.tracked) setAskingLevel(true);
    else onDone();
  }

  return (
    <FragranceForm
      id={id}
      initialValues={formValues(fragrance, format)}
      failure={failure?.message}
      underSize={(control) =>
        start && (
          <ResizeOffer
            {...{ control, fragrance, start }}
            value={correctBalance}
            onChange={setChosen}
          />
        )
      }
      onSave={save}
      onSaved={askLevelOrLeave}
      onCancel={onDone}
    >
      <CorrectionSheet
        open={askingLevel}
        fragrance={fragrance}
        onClose={() => setAskingLevel(false)}
        onClosed={onDone}
      />
    </FragranceForm>
  );
}
