import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, type ReactElement } from 'react';
import { Controller, useController, useForm, useFormState } from 'react-hook-form';

import { useGoBack } from '@/components/navigation/use-go-back';
import { useLeaveGuard } from '@/components/navigation/use-leave-guard';
import { LongevityChips } from '@/components/wear/longevity-chips';
import { useWearCommands } from '@/components/wear/use-wear-commands';
import { offeredWith } from '@/domain/occasions';
import type { WearDraft } from '@/domain/wears/wears';
import { useOccasions } from '@/store/react/settings-provider';
import type { WearDetail } from '@/store/wears/queries';
import { Button } from '@/ui/controls/button';
import { ChipGroup } from '@/ui/controls/chip-group';
import { Notice } from '@/ui/messages/notice';
import { StarsInput } from '@/ui/controls/stars';
import { toast } from '@/ui/messages/toast';
import { FormField } from '@/ui/fields/form-field';
import { Column } from '@/ui/layout/layout';
import { RevealError } from '@/ui/layout/reveal-error';
import { Screen } from '@/ui/screen/screen';

import { LayerFields } from './layer-fields';
import { finishingOf, wearFormSchema, type WearControl, type WearValues } from './wear-values';
import { WhenFields } from './when-fields';

interface OccasionFieldProps {
  control: WearControl;
  initial: string | null;
}

function OccasionField({ control, initial }: OccasionFieldProps): ReactElement | null {
  const { field } = useController({ control, name: 'occasion' });
  const labels = offeredWith(useOccasions(), initial);
  if (labels.length === 0) return null;
  return (
    <ChipGroup
      label="Occasion"
      columns={labels.length === 4 ? 4 : 3}
      options={labels.map((label) => ({ value: label, label }))}
      value={field.value}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}

const resolver = zodResolver(wearFormSchema);

interface Props {
  id: string;
  initial: WearValues;
  /** The wear that is being edited. */
  saved?: WearDetail;
}

export function WearForm({ id, initial, saved }: Props): ReactElement {
  const { control, getValues, handleSubmit, setError } = useForm<WearValues, unknown, WearDraft>({
    resolver,
    defaultValues: initial,
  });
  const { isDirty, submitCount, errors } = useFormState({ control });
  const wears = useWearCommands();
  const guard = useLeaveGuard(isDirty);
  const goBack = useGoBack('/wears');
  const saving = useRef(false);
  const { failure } = wears;

  // Whether a time is in the future is known only at the moment of saving.
  useEffect(() => {
    if (failure?.field === 'when') setError('when', { message: failure.message });
  }, [failure, setError]);

  async function write(values: WearDraft): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    const draft = { ...values, ...finishingOf(getValues('layers')) };
    const done = saved
      ? !isDirty || (await wears.edit(id, () => draft))
      : await wears.log(id, draft);
    saving.current = done;
    if (!done) return;
    guard.release();
    goBack();
    toast('Saved');
  }

  return (
    <Screen
      title={saved ? 'Edit wear' : 'Log wear'}
      onCancel={goBack}
      footer={
        <>
          {failure && failure.field !== 'when' && <Notice tone="error" message={failure.message} />}
          <Button label="Save" onPress={() => void handleSubmit(write)()} />
        </>
      }
    >
      <WhenFields control={control} saved={saved} />
      <LayerFields control={control} saved={saved} />
      <OccasionField control={control} initial={initial.occasion} />
      <Column gap="xs">
        <Controller
          control={control}
          name="rating"
          render={({ field }) => <StarsInput value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="longevityHours"
          render={({ field }) => <LongevityChips value={field.value} onChange={field.onChange} />}
        />
      </Column>
      <FormField control={control} name="notes" label="Notes" multiline />
      {/* A refused time gets its error only after the attempt has been counted. */}
      <RevealError attempts={submitCount + (errors.when ? 1 : 0)} />
      {wears.levelSheet}
      {guard.sheet}
    </Screen>
  );
}
