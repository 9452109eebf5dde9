import { CONCENTRATION_LABELS, FORMAT_LABELS, STATUS_LABELS } from '@/domain/labels';
import type { ShelfSort } from '@/store/queries/shelf';
import type { Option } from '@/ui/chip-group';

function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const SORT_LABELS: Record<ShelfSort, string> = {
  house: 'House A–Z',
  recent: 'Recently added',
  lowest: 'Lowest balance',
  unworn: 'Longest unworn',
};

export const SORT_OPTIONS = optionsOf(SORT_LABELS);
export const STATUS_OPTIONS = optionsOf(STATUS_LABELS);
export const FORMAT_OPTIONS = optionsOf(FORMAT_LABELS);
export const CONCENTRATION_OPTIONS = optionsOf(CONCENTRATION_LABELS);
