import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { BalanceChange } from '@/components/correction/balance-change';
import { FormSheet } from '@/components/correction/form-sheet';
import { FragrancePicker } from '@/components/fragrance/fragrance-picker';
import { FragranceRow } from '@/components/fragrance/fragrance-row';
import { FORMAT_OPTIONS } from '@/components/fragrance/fragrance-words';
import { useSubmit } from '@/components/use-submit';
import { fields, numberFields, typedNumber } from '@/domain/fields';
import type { Formatter } from '@/domain/formatter';
import { overfillMessage } from '@/domain/fragrances';
import type { Amount, ContainerFormat } from '@/domain/model';
import { typedValue } from '@/domain/text/numbers';
import { newId } from '@/platform/ids';
import { useToday } from '@/platform/time/use-clock';
import { decant, type DecantDraft } from '@/store/fragrances/decant';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { ChipGroup, type Option } from '@/ui/controls/chip-group';
import { Notice } from '@/ui/messages/notice';
import { Icon } from '@/ui/graphics/icon';

import { PresetField, sizePresets } from '../preset-field';

const typedPour = z.object({
  amount: typedNumber(numberFields.amount).pipe(z.number('Enter the amount.')).pipe(fields.change),
});

/** `target` is the existing container that is poured into, if any. */
function decantForm(target: FragranceSummary | null): typeof typedPour {
  return typedPour.superRefine(({ amount }, context) => {
    const message = target && overfillMessage(target.balance + amount, target.size);
    if (message) context.addIssue({ code: 'custom', path: ['amount'], message });
  });
}

/** More than the source holds can be typed, but is never offered. */
function pourPresets({ tracked, balance }: FragranceSummary, format: Formatter): Option<Amount>[] {
  const usual = sizePresets('decant', format);
  if (!tracked || balance > numberFields.amount.max) return usual;
  if (balance <= 0) return [];
  const all = { value: balance, label: 'All that’s left' };
  return [...usual.filter(({ value }) => value <= balance), all];
}

type Destination =
  | { type: 'new'; format: ContainerFormat }
  | { type: 'existing'; container: FragranceSummary }
  | { type: 'givenAway' };

const NEW_DECANT: Destination = { type: 'new', format: 'decant' };
const DESTINATIONS = [
  { value: 'new', label: 'New container' },
  { value: 'existing', label: 'Existing' },
  { value: 'givenAway', label: 'Given away' },
] as const;

function into(destination: Destination): DecantDraft['into'] {
  if (destination.type === 'existing') return { type: 'existing', id: destination.container.id };
  return destination.type === 'new' ? { ...destination, id: newId() } : destination;
}

interface Props {
  open: boolean;
  source: FragranceSummary;
  /** The other containers of its scent. */
  others: FragranceSummary[];
  onClose: () => void;
}

export function DecantSheet({ open, source, others, onClose }: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  const { submit, failure } = useSubmit({ close: onClose, done: 'Decanted' });
  const [id, setId] = useState(newId);
  const [destination, setDestination] = useState<Destination>(NEW_DECANT);
  const [picking, setPicking] = useState(false);
  const target = destination.type === 'existing' ? destination.container : null;
  const { control, handleSubmit, reset, clearErrors } = useForm({
    resolver: zodResolver(decantForm(target)),
    defaultValues: { amount: '' },
  });
  const poured = typedValue(useWatch({ control, name: 'amount' }), numberFields.amount);
  const overdrawn = source.tracked && Boolean(poured) && poured! > source.balance;

  const save = handleSubmit(async ({ amount }) => {
    if (!(await submit(decant, id, { sourceId: source.id, amount, into: into(destination) })).ok)
      return;
    setId(newId());
    setDestination(NEW_DECANT);
    reset();
  });

  function choose(type: Destination['type']): void {
    clearErrors();
    if (type !== 'existing') return setDestination(type === 'new' ? NEW_DECANT : { type });
    // With just one other container in use, that is the one to top up.
    const [only, ...more] = others.filter(({ status }) => status === 'owned');
    if (only && more.length === 0) setDestination({ type, container: only });
    else setPicking(true);
  }

  return (
    <>
      <FormSheet
        open={open && !picking}
        title="Decant"
        failure={failure?.message}
        preview={
          (source.tracked || target?.tracked) && (
            <>
              {source.tracked && (
                <BalanceChange
                  label="Left here"
                  from={source.balance}
                  to={poured ? source.balance - poured : null}
                />
              )}
              {target?.tracked && (
                <BalanceChange
                  label="In the other"
                  from={target.balance}
                  to={poured ? target.balance + poured : null}
                />
              )}
            </>
          )
        }
        onSave={save}
        onClose={onClose}
      >
        <PresetField
          control={control}
          name="amount"
          label="Amount"
          rule={numberFields.amount}
          presets={pourPresets(source, format)}
        />
        {overdrawn && (
          <Notice
            tone="warning"
            title="That is more than is left"
            message={`The balance here is ${format.ml(source.balance)} ml. You can still save, and it goes below zero.`}
          />
        )}
        <ChipGroup
          label="Into"
          fill
          options={DESTINATIONS}
          value={destination.type}
          onChange={choose}
        />
        {destination.type === 'new' && (
          <ChipGroup
            label="Format"
            columns={3}
            options={FORMAT_OPTIONS}
            value={destination.format}
            onChange={(chosen) => setDestination({ type: 'new', format: chosen })}
          />
        )}
        {target && (
          <FragranceRow
            bleed
            fragrance={target}
            today={today}
            accessibilityHint="Chooses another container"
            trailing={<Icon name="down" tone="accent" />}
            onPress={() => setPicking(true)}
          />
        )}
      </FormSheet>
      <FragrancePicker
        open={picking}
        title="Decant into"
        exclude={[source.id]}
        onPick={(container) => setDestination({ type: 'existing', container })}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
