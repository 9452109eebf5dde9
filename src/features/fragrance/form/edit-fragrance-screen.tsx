import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { BalanceChange } from '@/components/correction/balance-change';
import { CorrectionSheet } from '@/components/correction/correction-sheet';
import { SettleSwitch } from '@/components/correction/finish-sheet';
import { useGoBack } from '@/components/navigation/use-go-back';
import { numberFields } from '@/domain/fields';
import type { FragranceDraft } from '@/domain/fragrances';
import { FORMAT_LABELS } from '@/domain/labels';
import { sizeLeavesLevelOpen, type Start } from '@/domain/ledger/size';
import { typedValue } from '@/domain/text/numbers';
import { cleanText } from '@/domain/text/text';
import { editFragrance } from '@/store/fragrances/commands';
import { getFragrance, listOtherContainers, type FragranceDetail } from '@/store/fragrances/detail';
import { getStart } from '@/store/ledger/history';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { useLiveQuery } from '@/store/react/use-live-query';
import { toast } from '@/ui/messages/toast';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { Column } from '@/ui/layout/layout';
import { Loading } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { useSheet } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';

import { FragranceGone } from '../fragrance-gone';
import { formValues, type FormControl } from './form-schema';
import { FragranceForm } from './fragrance-form';

interface Props {
  control: FormControl;
  fragrance: FragranceSummary;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Shown while the size in the form is not the one that the container was filled to. */
function ResizeOffer({
  control,
  fragrance,
  start,
  ...choice
}: Props & { start: Start }): ReactElement | null {
  const format = useFormat();
  const size = typedValue(useWatch({ control, name: 'size' }), numberFields.size);
  if (size === null || size === fragrance.size || size === start.amount) return null;

  const { balance } = fragrance;
  const change = size - start.amount;
  return (
    <Column gap="sm">
      <SwitchRow
        {...choice}
        label="Correct the balance too"
        detail={`It was added full. This adds a correction of ${format.signedMl(change)} ml.`}
      />
      <BalanceChange label="Balance" from={balance} to={choice.value ? balance + change : null} />
      {!choice.value && !start.restated && start.amount > size && (
        <Text preset="meta">
          {`The percentage and “Low” still go by the initial amount, ${format.size(start.amount)}.`}
        </Text>
      )}
    </Column>
  );
}

/** Shown while the house or name in the form is not the saved one, if the scent has other containers. */
function RenameOffer({ control, fragrance, ...choice }: Props): ReactElement | null {
  const format = useFormat();
  const [house, name] = useWatch({ control, name: ['house', 'name'] });
  const namesakes = useLiveQuery(listOtherContainers, fragrance.id) ?? [];
  const others = namesakes.filter(({ scentKey }) => scentKey === fragrance.scentKey);
  const renamed = cleanText(house) !== fragrance.house || cleanText(name) !== fragrance.name;
  if (!renamed || others.length === 0) return null;

  const kinds = others.map(({ size, format: kind }) =>
    size === null ? FORMAT_LABELS[kind] : `${FORMAT_LABELS[kind]}, ${format.size(size)}`,
  );
  return (
    <SwitchRow
      {...choice}
      label={`Rename its other ${others.length === 1 ? 'container' : 'containers'} too`}
      detail={kinds.join(' · ')}
    />
  );
}

/** Shown while the form would turn the container's status to finished. */
function SettleOffer({ control, fragrance, ...choice }: Props): ReactElement | null {
  const status = useWatch({ control, name: 'status' });
  if (status !== 'finished' || fragrance.status === 'finished') return null;
  return (
    <Column gap="sm">
      <SettleSwitch {...choice} stock={fragrance} />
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
  const { run, read, failure } = useCommands();
  const format = useFormat();
  const levelSheet = useSheet();
  const start = useLiveQuery(getStart, id);
  const [correctBalance, setCorrectBalance] = useState(true);
  const [renameOthers, setRenameOthers] = useState(true);
  const [settle, setSettle] = useState(false);

  async function save(draft: FragranceDraft): Promise<boolean> {
    const { ok } = await run(editFragrance, id, draft, correctBalance, renameOthers, settle);
    if (ok) toast('Saved');
    return ok;
  }

  async function askLevelOrLeave(): Promise<void> {
    const found = await read(getFragrance, id);
    const saved = found.ok ? found.result : null;
    if (saved && start && sizeLeavesLevelOpen(start, fragrance.size, saved)) levelSheet.open();
    else onDone();
  }

  return (
    <FragranceForm
      id={id}
      initialValues={formValues(fragrance, format)}
      failure={failure?.message}
      underNames={(control) => (
        <RenameOffer {...{ control, fragrance }} value={renameOthers} onChange={setRenameOthers} />
      )}
      underSize={(control) =>
        start?.filled === 'full' &&
        !start.measured && (
          <ResizeOffer
            {...{ control, fragrance, start }}
            value={correctBalance}
            onChange={setCorrectBalance}
          />
        )
      }
      underStatus={(control) => (
        <SettleOffer {...{ control, fragrance }} value={settle} onChange={setSettle} />
      )}
      onSave={save}
      onSaved={askLevelOrLeave}
      onCancel={onDone}
    >
      <CorrectionSheet
        {...levelSheet.props}
        askLevel
        fragrance={fragrance}
        onClose={() => levelSheet.close(onDone)}
      />
    </FragranceForm>
  );
}
