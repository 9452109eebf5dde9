import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { CorrectionSheet } from '@/components/correction/correction-sheet';
import { FinishSheet } from '@/components/correction/finish-sheet';
import { FormSheet } from '@/components/correction/form-sheet';
import { showWears } from '@/components/navigation/show-wears';
import { useSubmit } from '@/components/use-submit';
import { numberFields } from '@/domain/fields';
import { changeSprayRate } from '@/store/fragrances/commands';
import type { Containers } from '@/store/journal/overview';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { MenuSheet, type MenuItem } from '@/ui/dialogs/menu-sheet';
import type { SheetState } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';

import { typedSprayRate } from '../form/form-schema';
import { SprayRateField } from '../preset-field';
import { DecantSheet } from './decant-sheet';
import { DeleteSheet } from './delete-sheet';

const rateForm = z.object({ rate: typedSprayRate });

interface SprayRateSheetProps extends SheetState {
  fragrance: FragranceSummary;
}

function SprayRateSheet({ fragrance, ...sheet }: SprayRateSheetProps): ReactElement {
  const format = useFormat();
  const { submit, failure } = useSubmit({ close: sheet.onClose, done: 'Saved' });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rateForm),
    values: { rate: format.editable(fragrance.sprayRate, numberFields.sprayRate.decimals) },
  });
  const save = handleSubmit(({ rate }) => submit(changeSprayRate, fragrance.id, rate));
  return (
    <FormSheet {...sheet} title="Change spray rate" failure={failure?.message} onSave={save}>
      <Text tone="secondary">
        It applies to later wears. Those already logged keep their amounts.
      </Text>
      <SprayRateField control={control} name="rate" />
    </FormSheet>
  );
}

export type SheetName = 'menu' | 'correction' | 'decant' | 'sprayRate' | 'finish' | 'delete';

interface Props extends Containers {
  shown: SheetName | null;
  onShow: (sheet: SheetName | null) => void;
  onDeleted: () => void;
}

/** A sheet is mounted when first shown, and then stays, so that closing it loses nothing typed. */
export function DetailSheets({ fragrance, others, shown, onShow, onDeleted }: Props): ReactElement {
  const format = useFormat();
  const [used, setUsed] = useState<SheetName[]>([]);
  if (shown && !used.includes(shown)) setUsed([...used, shown]);
  const control = (name: SheetName): SheetState => ({
    open: shown === name,
    onClose: () => onShow(null),
  });

  const items: MenuItem[] = [
    {
      label: 'Show its wears',
      icon: 'log',
      disabled: [fragrance, ...others].every(
        ({ scentKey, wearCount }) => scentKey !== fragrance.scentKey || wearCount === 0,
      ),
      onPress: () => showWears({ scentOf: fragrance.id }),
    },
    {
      label: 'Change spray rate',
      detail: `Now ${format.sprayRate(fragrance.sprayRate)} a spray`,
      icon: 'spray',
      onPress: () => onShow('sprayRate'),
    },
    {
      label: 'Move wears',
      detail: 'To another container of it',
      icon: 'arrowRight',
      disabled: fragrance.wearCount === 0 || others.length === 0,
      onPress: () => router.navigate(`/fragrances/${fragrance.id}/move`),
    },
    {
      label: 'Merge into another',
      detail: 'If it is in your collection twice',
      icon: 'merge',
      onPress: () => router.navigate(`/fragrances/${fragrance.id}/merge`),
    },
    {
      label: 'Mark finished',
      detail: 'If it has run out',
      icon: 'check',
      disabled: fragrance.status !== 'owned',
      onPress: () => onShow('finish'),
    },
    { label: 'Delete fragrance', icon: 'delete', danger: true, onPress: () => onShow('delete') },
  ];

  return (
    <>
      {used.includes('menu') && (
        <MenuSheet {...control('menu')} title={fragrance.name} items={items} />
      )}
      {used.includes('correction') && (
        <CorrectionSheet {...control('correction')} fragrance={fragrance} />
      )}
      {used.includes('decant') && (
        <DecantSheet {...control('decant')} source={fragrance} others={others} />
      )}
      {used.includes('sprayRate') && (
        <SprayRateSheet {...control('sprayRate')} fragrance={fragrance} />
      )}
      {used.includes('finish') && (
        <FinishSheet {...control('finish')} fragrance={fragrance} settleAtFirst />
      )}
      {used.includes('delete') && (
        <DeleteSheet {...control('delete')} fragrance={fragrance} onDeleted={onDeleted} />
      )}
    </>
  );
}
