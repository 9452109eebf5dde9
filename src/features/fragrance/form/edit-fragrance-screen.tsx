import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { BalanceChange } from '@/components/correction/balance-change';
import { CorrectionSheet } from '@/components/correction/correction-sheet';
import { SettleSwitch } from '@/components/correction/settle-switch';
import { useGoBack } from '@/components/navigation/use-go-back';
import { numberFields } from '@/domain/fields';
import type { FragranceDraft } from '@/domain/fragrances';
import { sizeLeavesLevelOpen, type Start } from '@/domain/ledger/size';
import { typedValue } from '@/domain/text/numbers';
import { editFragrance } from '@/store/fragrances/commands';
import { getFragrance, type FragranceDetail } from '@/store/fragrances/detail';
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
import { RenameOffer } from './rename-offer';

interface Props {
  control: FormControl;
  fragrance: FragranceSummary;
  start: Start;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Shown while the size in the form is not the one that the container was filled to. */
function ResizeOffer({ control, fragrance, start, ...choice }: Props): ReactElement | null {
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

/** Shown while the form would turn the container's status to finished. */
function SettleOffer({ control, fragrance, ...choice }: Omit<Props, 'start'>): ReactElement | null {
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
