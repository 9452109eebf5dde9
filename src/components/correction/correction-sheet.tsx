import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSubmit } from '@/components/use-submit';
import { LEVEL_PRESETS, levelAt } from '@/domain/amounts';
import { numberFields } from '@/domain/fields';
import { newId } from '@/platform/ids';
import { addCorrection } from '@/store/ledger/commands';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { Segmented } from '@/ui/controls/segmented';
import { FormField } from '@/ui/fields/form-field';
import type { SheetState } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';

import { BalanceChange } from './balance-change';
import {
  balanceAfter,
  correctionForm,
  modeOf,
  readAdjustment,
  withoutSign,
  type Mode,
} from './correction-schema';
import { FormSheet } from './form-sheet';
import { LevelChips } from './level-chips';

const MODE_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'remove', label: 'Remove' },
  { value: 'set', label: 'Set balance' },
] as const;

interface Props extends SheetState {
  fragrance: FragranceSummary;
  /** Opened to ask for the level, even if the container has one. */
  askLevel?: boolean;
}

/** What is typed stays for the next opening, until it is saved. */
export function CorrectionSheet({ fragrance, askLevel, ...sheet }: Props): ReactElement {
  const { size, balance, tracked } = fragrance;
  const format = useFormat();
  const { submit, failure } = useSubmit({ close: sheet.onClose, done: 'Saved' });
  const [id, setId] = useState(newId);
  const { control, handleSubmit, setValue, clearErrors, reset } = useForm({
    resolver: zodResolver(correctionForm(fragrance)),
    defaultValues: { picked: null, amount: '', reason: '' },
  });
  const [picked, amount] = useWatch({ control, name: ['picked', 'amount'] });
  const mode = modeOf(picked, amount);
  const { data: adjustment } = readAdjustment(picked, amount);
  const newBalance = adjustment && balanceAfter(adjustment, balance);

  const save = handleSubmit(async (draft) => {
    if (!(await submit(addCorrection, id, { ...draft, fragranceId: fragrance.id })).ok) return;
    setId(newId());
    reset();
  });

  function enter(chosen: Mode, text: string): void {
    setValue('picked', chosen);
    setValue('amount', text);
    clearErrors('amount');
  }

  const needsLevel = !tracked && size !== null;
  return (
    <FormSheet
      {...sheet}
      title={needsLevel || askLevel ? 'How much is left?' : 'Add correction'}
      failure={failure?.message}
      preview={tracked && <BalanceChange label="Balance" from={balance} to={newBalance ?? null} />}
      onSave={save}
    >
      <Segmented<Mode>
        label="Kind of correction"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(chosen) => enter(chosen, withoutSign(amount))}
      />
      <FormField
        control={control}
        name="amount"
        label={mode === 'set' ? 'New balance (ml)' : 'Amount (ml)'}
        inputMode="decimal"
        onSubmitEditing={() => save()}
      />
      {size ? (
        <LevelChips
          container={fragrance.format}
          quarters={
            LEVEL_PRESETS.find(
              ({ quarters }) => mode === 'set' && levelAt(quarters, size) === newBalance,
            )?.quarters
          }
          onChange={(quarters) =>
            enter('set', format.editable(levelAt(quarters, size), numberFields.amount.decimals))
          }
        />
      ) : null}
      <FormField
        control={control}
        name="reason"
        label="Reason"
        aside="Optional"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      {!tracked && (
        <Text preset="meta">
          {needsLevel
            ? 'Set the balance once, and the amount is tracked from then on.'
            : 'The amount is tracked once this container has a size and a level.'}
        </Text>
      )}
    </FormSheet>
  );
}
