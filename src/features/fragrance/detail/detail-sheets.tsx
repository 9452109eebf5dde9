import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CorrectionSheet } from '@/components/correction/correction-sheet';
import type { Containers } from '@/store/fragrances/containers';
import { useFormat } from '@/store/react/settings-provider';
import { MenuSheet, type MenuItem } from '@/ui/dialogs/menu-sheet';

import { DecantSheet } from './decant-sheet';
import { DeleteSheet } from './delete-sheet';
import { SprayRateSheet } from './spray-rate-sheet';

export type SheetName = 'menu' | 'correction' | 'decant' | 'sprayRate' | 'delete';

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
  const control = (name: SheetName): { open: boolean; onClose: () => void } => ({
    open: shown === name,
    onClose: () => onShow(null),
  });

  const items: MenuItem[] = [
    {
      label: 'Show its wears',
      icon: 'log',
      disabled: fragrance.wearCount === 0,
      onPress: () => router.dismissTo(`/wears?fragranceId=${fragrance.id}`),
    },
    {
      label: 'Change spray rate',
      detail: `Now ${format.sprayRate(fragrance.sprayRate)} a spray`,
      icon: 'spray',
      onPress: () => onShow('sprayRate'),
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
      {used.includes('delete') && (
        <DeleteSheet {...control('delete')} fragrance={fragrance} onDeleted={onDeleted} />
      )}
    </>
  );
}
