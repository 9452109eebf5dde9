import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FORMAT_LABELS } from '@/domain/labels';
import { cleanText } from '@/domain/text/text';
import { listOtherContainers } from '@/store/fragrances/detail';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { SwitchRow } from '@/ui/controls/toggle-row';

import type { FormControl } from './form-schema';

interface Props {
  control: FormControl;
  fragrance: FragranceSummary;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Shown while the house or name in the form is not the saved one, if the scent has other containers. */
export function RenameOffer({ control, fragrance, ...choice }: Props): ReactElement | null {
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
