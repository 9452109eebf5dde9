import { CONCENTRATION_LABELS, FORMAT_LABELS, STATUS_LABELS } from '@/domain/labels';
import { optionsOf } from '@/lib/options';

export const STATUS_OPTIONS = optionsOf(STATUS_LABELS);
export const FORMAT_OPTIONS = optionsOf(FORMAT_LABELS);
export const CONCENTRATION_OPTIONS = optionsOf(CONCENTRATION_LABELS);
