import type { ReactElement } from 'react';

import {
  CONCENTRATION_OPTIONS,
  FORMAT_OPTIONS,
  STATUS_OPTIONS,
} from '@/components/fragrance/fragrance-words';
import { ratingLabel } from '@/domain/labels';
import { listTags } from '@/store/fragrances/vocabulary';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { ChipGroup, ChipRow, MultiChipGroup } from '@/ui/controls/chip-group';
import { SwitchRow } from '@/ui/controls/toggle-row';
import { Row } from '@/ui/layout/layout';
import { Sheet, type SheetState } from '@/ui/sheet/sheet';
import { TagChoices } from '@/components/fragrance/tag-choices';

import { appliedFilters, FLAGS, MATCH_ALL, NO_FILTERS, type Filters } from './filters';

const RATING_OPTIONS = [3, 4, 4.5, 5].map((value) => ({ value, label: ratingLabel(value) }));

interface ChoicesProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

interface Props extends ChoicesProps, SheetState {
  matching: number;
}

/** Each choice applies at once, so every way of closing the sheet keeps it. */
export function FilterSheet({ open, matching, onClose, filters, onChange }: Props): ReactElement {
  const format = useFormat();
  return (
    <Sheet
      open={open}
      title="Filter"
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="tonal"
            label="Clear all"
            disabled={appliedFilters(filters).length === 0}
            onPress={() => onChange(NO_FILTERS)}
          />
          <Button grow label={`Show ${format.count(matching, 'fragrance')}`} onPress={onClose} />
        </Row>
      }
    >
      <Choices filters={filters} onChange={onChange} />
    </Sheet>
  );
}

function Choices({ filters, onChange }: ChoicesProps): ReactElement {
  const allTags = useLiveQuery(listTags);
  const change = (part: Partial<Filters>): void => onChange({ ...filters, ...part });
  return (
    <>
      <ChipRow>
        {FLAGS.map(({ key, label }) => (
          <Chip
            key={key}
            label={label}
            selected={filters[key]}
            onPress={() => change({ [key]: !filters[key] })}
          />
        ))}
      </ChipRow>
      <MultiChipGroup
        label="Status"
        options={STATUS_OPTIONS}
        values={filters.statuses}
        onChange={(statuses) => change({ statuses })}
      />
      <MultiChipGroup
        label="Format"
        options={FORMAT_OPTIONS}
        values={filters.formats}
        onChange={(formats) => change({ formats })}
      />
      <MultiChipGroup
        label="Concentration"
        options={CONCENTRATION_OPTIONS}
        values={filters.concentrations}
        onChange={(concentrations) => change({ concentrations })}
      />
      <ChipGroup
        label="Your rating"
        options={RATING_OPTIONS}
        value={filters.minRating}
        onChange={(minRating) => change({ minRating })}
        onClear={() => change({ minRating: null })}
      />
      <TagChoices
        label="Tags"
        tags={allTags ?? []}
        chosen={filters.tags}
        onChange={(tags) => change({ tags })}
      />
      {(allTags?.length ?? 0) > 1 && (
        <SwitchRow
          label={MATCH_ALL}
          value={filters.allTags}
          onChange={(chosen) => change({ allTags: chosen })}
        />
      )}
    </>
  );
}
