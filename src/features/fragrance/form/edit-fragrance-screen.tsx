import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { BalanceChange } from '@/components/correction/balance-change';
import { CorrectionSheet } from '@/components/correction/correction-sheet';
import { useGoBack } from '@/components/navigation/use-go-back';
import { numberFields } from '@/domain/fields';
import type { FragranceDraft } from '@/domain/fragrances';
import { initialOutweighs, type FullStart } from '@/domain/ledger/corrections';
import { editFragrance } from '@/store/fragrances/commands';
import { getFragrance, type FragranceDetail } from '@/store/fragrances/detail';
import { getFullStart } from '@/store/ledger/full-start';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { useLiveQuery } from '@/store/react/use-live-query';
import { toast } from '@/ui/controls/toast';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { Column } from '@/ui/layout/layout';
import { Loading } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';

import { FragranceGone } from '../fragrance-gone';
import { typedValue } from '../typed-value';
import { formValues, type FormControl } from './form-schema';
import { FragranceForm } from './fragrance-form';

interface Props {
  control: FormControl;
  fragrance: FragranceSummary;
  start: FullStart;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Shown while the size in the form is not the one that the container was filled to. */
function ResizeOffer({ control, fragrance, start, ...choice }: Props): ReactElement | null {
  const format = useFormat();
  const size = typedValue(useWatch({ control, name: 'size' }), numberFields.size);
  if (size === null || fragrance.size === null || size === fragrance.size) return null;

  const { balance } = fragrance;
  const change = size - fragrance.size;
  const why = start.measured
    ? 'Its level has been measured since it was added'
    : 'It was added full';
  return (
    <Column gap="sm">
      <SwitchRow
        {...choice}
        label="Correct the balance too"
        detail={`${why}. This adds a correction of ${format.signedMl(change)} ml.`}
      />
      <BalanceChange label="Balance" from={balance} to={choice.value ? balance + change : null} />
      {!choice.value && !start.measured && initialOutweighs(start, size) && (
        <Text preset="meta">
          {`The percentage and “Low” still go by the initial amount, ${format.size(start.initial.delta)}.`}
        </Text>
      )}
    </Column>
  );
}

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
