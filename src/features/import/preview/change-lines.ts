import { differingFields, type CheckedField } from '@/domain/export/cell-check';
import type { Formatter } from '@/domain/formatter';
import { excerpt } from '@/domain/import/findings';
import type { Change } from '@/domain/import/plan/changes';
import { COLOR_LABELS, CONCENTRATION_LABELS, FORMAT_LABELS, STATUS_LABELS } from '@/domain/labels';

type Side = Change['before'];
type Field = Exclude<CheckedField, 'initialAmount'>;
type Wording = {
  [Key in Field]: [label: string, show: (value: NonNullable<Side[Key]>) => string];
};

export interface ChangeLine {
  label: string;
  before: string;
  after: string;
}

/** Two long notes are shown from near where they part. */
function fromWhereTheyPart(a: string, b: string): (text: string) => string {
  let same = 0;
  while (same < a.length && a[same] === b[same]) same++;
  const start = same < 40 ? 0 : a.lastIndexOf(' ', same - 12) + 1;
  return (text) => (start ? '…' : '') + excerpt(text.slice(start));
}

export function changeLines({ before, after }: Change, format: Formatter): ChangeLine[] {
  const wording: Wording = {
    house: ['House', String],
    name: ['Name', String],
    concentration: ['Concentration', (value) => CONCENTRATION_LABELS[value]],
    format: ['Format', (value) => FORMAT_LABELS[value]],
    size: ['Size', format.size],
    status: ['Status', (value) => STATUS_LABELS[value]],
    acquiredOn: ['Acquired', format.fullDay],
    openedOn: ['Opened', format.fullDay],
    goneOn: ['Gone on', format.fullDay],
    tags: ['Tags', (tags) => tags.join(', ')],
    notes: ['Notes', fromWhereTheyPart(before.notes, after.notes)],
    sprayRate: ['Per spray', format.sprayRate],
    rating: ['My rating', (value) => format.number(value, 1)],
    color: ['Color', (value) => COLOR_LABELS[value]],
    balance: ['Left', format.volume],
  };
  function lineOf<Key extends Field>(field: Key): ChangeLine {
    const [label, show] = wording[field];
    const shown = (value: Side[Key]): string => (value !== null && show(value!)) || 'none';
    return { label, before: shown(before[field]), after: shown(after[field]) };
  }
  return (differingFields(before, after) as Field[]).map(lineOf);
}
