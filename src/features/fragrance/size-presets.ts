import { ML_PER_FL_OZ, NOMINAL_SIZES, SIZE_PRESETS } from '@/domain/amounts';
import type { Formatter } from '@/domain/formatter';
import type { ContainerFormat } from '@/domain/model';
import type { Option } from '@/ui/controls/chip-group';

/** As on a label: "100 ml" over "3.4 oz". */
export function sizePresets(container: ContainerFormat, format: Formatter): Option<number>[] {
  return SIZE_PRESETS[container].map((size) => {
    const nominal = NOMINAL_SIZES.find((label) => label.size === size);
    return {
      value: size,
      label: `${format.number(size / 100)} ml`,
      detail: `${format.number(nominal?.ounces ?? size / 100 / ML_PER_FL_OZ)} oz`,
    };
  });
}
