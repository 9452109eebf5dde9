import { CONCENTRATION_LABELS, FORMAT_LABELS, STATUS_LABELS } from '@/domain/labels';
import type { Option } from '@/ui/chip-group';

function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const STATUS_OPTIONS = optionsOf(STATUS_LABELS);
export const FORMAT_OPTIONS = optionsOf(FORMAT_LABELS);
export const CONCENTRATION_OPTIONS = optionsOf(CONCENTRATION_LABELS);
