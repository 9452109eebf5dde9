import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useFormState, useWatch, type FieldErrors } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useLeaveGuard } from '@/components/navigation/use-leave-guard';
import type { FragranceDraft } from '@/domain/fragrances';
import { listNamesakes } from '@/store/fragrances/detail';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/messages/notice';
import { Row } from '@/ui/layout/layout';
import { RevealError } from '@/ui/layout/reveal-error';
import { Screen } from '@/ui/screen/screen';
import { space } from '@/ui/theme/tokens';

import { LevelField, SizeField } from './amount-fields';
import { ChoiceField } from './choice-field';
import { fragranceForm, type FormControl, type FormValues } from './form-schema';
import { DETAIL_FIELDS, MoreDetails } from './more-details';
import { NameFields } from './name-fields';

function DuplicateNotice({
  control,
  id,
  isNew,
}: {
  control: FormControl;
  id: string;
  isNew: boolean;
}): ReactElement | null {
  const [house, name, concentration, format] = useWatch({
    control,
    name: ['house', 'name', 'concentration', 'format'],
  });
  const duplicate = useLiveQuery(listNamesakes, { house, name, id })?.find(
    (other) => other.concentration === concentration && other.format === format,
  );
  if (!duplicate) return null;
  const merge = (): void => router.replace(`/fragrances/${id}/merge?into=${duplicate.id}`);
  return (
    <Notice
      tone="warning"
      message="Possible duplicate: one like this is already in your collection. You can still save it."
      actions={isNew ? undefined : [{ label: 'Merge the two…', onPress: merge }]}
    />
  );
}

interface Props {
  id: string;
  isNew?: boolean;
  initialValues: FormValues;
  underNames?: (control: FormControl) => ReactNode;
  underSize?: (control: FormControl) => ReactNode;
  underStatus?: (control: FormControl) => ReactNode;
  /** Resolves to whether it was written. */
  onSave: (draft: FragranceDraft) => Promise<boolean>;
  onSaved: () => void | Promise<void>;
  /** Offers "Save and add another". */
  onAddAnother?: () => void;
  onCancel: () => void;
  failure: string | undefined;
  children?: ReactNode;
}

export function FragranceForm(props: Props): ReactElement {
  const { id, initialValues, onSave, onSaved, onAddAnother, onCancel, failure, children } = props;
  const { isNew = false, underNames, underSize, underStatus } = props;
  const form = useForm({ resolver: zodResolver(fragranceForm), defaultValues: initialValues });
  const { control } = form;
  const { isDirty, isSubmitting, submitCount } = useFormState({ control });
  const guard = useLeaveGuard(isDirty);
  const [unfolded, setUnfolded] = useState(!isNew);
  const [savedOne, setSavedOne] = useState(false);
  const nothingToSave = savedOne && !isDirty;

  function unfoldErrors(errors: FieldErrors<FormValues>): void {
    if (DETAIL_FIELDS.some((name) => name in errors)) setUnfolded(true);
  }

  function submit(afterSaving: () => void | Promise<void>): void {
    if (isSubmitting) return;
    void form.handleSubmit(async (draft) => {
      if (await onSave(draft)) await afterSaving();
    }, unfoldErrors)();
  }

  async function leave(): Promise<void> {
    guard.release();
    await onSaved();
  }

  function startAnother(): void {
    // An exact amount was measured in one container, and would be out of sight for the next.
    const next = { ...form.getValues(), name: '', notes: '', initialAmount: '' };
    form.reset(next, { keepFieldsRef: true });
    form.setFocus('name');
    setSavedOne(true);
    onAddAnother?.();
  }

  return (
    <Screen
      title={isNew ? 'New fragrance' : 'Edit fragrance'}
      onCancel={onCancel}
      footer={
        <>
          {failure ? (
            <Notice tone="error" message={failure} />
          ) : (
            <DuplicateNotice control={control} id={id} isNew={isNew} />
          )}
          <Row>
            {onAddAnother && (
              <Button
                grow
                variant="tonal"
                label="Save and add another"
                onPress={() => (nothingToSave ? form.setFocus('name') : submit(startAnother))}
              />
            )}
            <Button
              grow
              label={nothingToSave ? 'Done' : 'Save'}
              onPress={nothingToSave ? onCancel : () => submit(leave)}
            />
          </Row>
        </>
      }
    >
      <NameFields form={form} autoFocus={isNew} />
      {underNames?.(control)}
      <ChoiceField control={control} name="concentration" optional />
      <ChoiceField control={control} name="format" />
      <SizeField control={control} />
      {underSize?.(control)}
      {isNew && (
        <LevelField
          control={control}
          onChoose={() => {
            form.setValue('initialAmount', '', { shouldDirty: true });
            form.clearErrors('initialAmount');
          }}
        />
      )}
      <Button
        variant="text"
        label="More details"
        icon={unfolded ? 'up' : 'down'}
        iconAfter
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        style={styles.fold}
      />
      {unfolded && (
        <MoreDetails control={control} isNew={isNew} underStatus={underStatus?.(control)} />
      )}
      <RevealError attempts={submitCount} />
      {guard.sheet}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fold: { justifyContent: 'space-between', marginVertical: -space.md },
});
