import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { listSameScent } from '@/store/fragrances/detail';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Notice } from '@/ui/controls/notice';

import type { FormControl } from './form-schema';

export function DuplicateNotice({
  control,
  id,
}: {
  control: FormControl;
  id: string;
}): ReactElement | null {
  const [house, name, concentration, format] = useWatch({
    control,
    name: ['house', 'name', 'concentration', 'format'],
  });
  const duplicate = useLiveQuery(listSameScent, { house, name, id })?.some(
    (other) => other.concentration === concentration && other.format === format,
  );
  if (!duplicate) return null;
  return (
    <Notice
      tone="warning"
      message="Possible duplicate: one like this is already in your collection. You can still save it."
    />
  );
}
