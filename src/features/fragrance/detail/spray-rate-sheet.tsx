import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { numberFields } from '@/domain/fields';
import { changeSprayRate } from '@/store/fragrances/commands';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { useCommands } from '@/store/react/use-commands';
import { Text } from '@/ui/text/text';
import { toast } from '@/ui/controls/toast';

import { typedSprayRate } from '../form/form-schema';
import { FormSheet } from '@/components/correction/form-sheet';
import { SprayRateField } from '../spray-rate-field';

const rateForm = z.object({ rate: typedSprayRate });

interface Props {
  open: boolean;
  fragrance: FragranceSummary;
  onClose: () => void;
}

export function SprayRateSheet({ open, fragrance, onClose }: Props): ReactElement {
  const format = useFormat();
  const { run, failure } = useCommands();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rateForm),
    values: { rate: format.editable(fragrance.sprayRate, numberFields.sprayRate.decimals) },
  });
  const save = handleSubmit(async ({ rate }) => {
    if (!(await run(changeSprayRate, fragrance.id, rate)).ok) return;
    onClose();
    toast('Saved');
  });
  return (
    <FormSheet
      open={open}
      title="Change spray rate"
      failure={failure?.message}
      onSave={save}
      onClose={onClose}
    >
      <Text tone="secondary">
        It applies to later wears. Those already logged keep their amounts.
      </Text>
      <SprayRateField control={control} name="rate" />
    </FormSheet>
  );
}
