import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { Occasion } from '@/domain/model';
import { ChipGroup } from '@/ui/controls/chip-group';

import type { WearControl } from './wear-values';

interface Props {
  control: WearControl;
  occasions: Occasion[];
  /** It stays on offer, in its own spelling, even if Settings no longer lists it. */
  initial: string | null;
}

export function OccasionField({ control, occasions, initial }: Props): ReactElement | null {
  const { field } = useController({ control, name: 'occasion' });
  const labels = new Set(
    occasions.map(({ label }) =>
      label.toLowerCase() === initial?.toLowerCase() ? initial : label,
    ),
  );
  if (initial) labels.add(initial);
  if (labels.size === 0) return null;
  return (
    <ChipGroup
      label="Occasion"
      columns={labels.size === 4 ? 4 : 3}
      options={[...labels].map((label) => ({ value: label, label }))}
      value={field.value}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}
