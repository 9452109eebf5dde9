import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FragrancePicker } from '@/components/fragrance/fragrance-picker';
import { useLiveQuery } from '@/store/react/use-live-query';
import { listKnownOccasions } from '@/store/wears/wear-log';
import { Button } from '@/ui/controls/button';
import { Chip } from '@/ui/controls/chip';
import { ChipGroup, ChipRow, MultiChipGroup } from '@/ui/controls/chip-group';
import { FieldError, Labelled } from '@/ui/controls/labelled';
import { DateField } from '@/ui/fields/date-field';
import { Column, Row } from '@/ui/layout/layout';
import { Sheet } from '@/ui/sheet/sheet';
import { scalable } from '@/ui/theme/typography';

import { useSubjectLabel } from './filter-chips';
import { countFilters, NO_FILTERS, NO_SUBJECT, type LogFilters } from './log-filters';

const RATINGS = [1, 2, 3, 4, 5].map((value) => ({
  value,
  label: value === 5 ? '5' : `${value}+`,
}));

interface ControlsProps {
  filters: LogFilters;
  /** Each change applies at once. */
  onChange: (filters: LogFilters) => void;
}

interface Props extends ControlsProps {
  open: boolean;
  onClose: () => void;
}

export function FilterSheet({ open, filters, onChange, onClose }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Sheet
        open={open}
        title="Filter"
        onClose={onClose}
        footer={
          <Row>
            <Button
              grow
              variant="tonal"
              label="Clear all"
              disabled={countFilters(filters) === 0}
              onPress={() => onChange(NO_FILTERS)}
            />
            <Button grow label="Done" onPress={onClose} />
          </Row>
        }
      >
        <Controls filters={filters} onChange={onChange} onFind={() => setPicking(true)} />
      </Sheet>
      <FragrancePicker
        open={picking}
        onPick={({ id }) => onChange({ ...filters, ...NO_SUBJECT, fragranceId: id })}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

function Controls({
  filters,
  onChange,
  onFind,
}: ControlsProps & { onFind: () => void }): ReactElement {
  const { from, to } = filters;
  const known = useLiveQuery(listKnownOccasions) ?? [];
  const occasions = [...new Set([...known, ...filters.occasions])];
  const subject = useSubjectLabel(filters);

  function set(change: Partial<LogFilters>): void {
    onChange({ ...filters, ...change });
  }

  return (
    <>
      <Column gap="xs">
        <Row>
          <DateField
            clearable
            label="From"
            placeholder="Any date"
            value={from}
            max={to ?? undefined}
            onChange={(day) => set({ from: day })}
            style={styles.date}
          />
          <DateField
            clearable
            label="To"
            placeholder="Any date"
            value={to}
            min={from ?? undefined}
            onChange={(day) => set({ to: day })}
            style={styles.date}
          />
        </Row>
        {from && to && from > to && <FieldError message="The range ends before it starts." />}
      </Column>
      {occasions.length > 0 && (
        <MultiChipGroup
          label="Occasion"
          columns={3}
          options={occasions.map((label) => ({ value: label, label }))}
          values={filters.occasions}
          onChange={(chosen) => set({ occasions: chosen })}
        />
      )}
      <ChipGroup
        columns={RATINGS.length}
        label="Minimum rating"
        aside="Stars"
        options={RATINGS}
        value={filters.minRating}
        onChange={(minRating) => set({ minRating })}
        onClear={() => set({ minRating: null })}
      />
      <Labelled label="Fragrance">
        <ChipRow>
          {subject && <Chip removable label={subject} onPress={() => set(NO_SUBJECT)} />}
          <Chip
            icon="search"
            label={subject ? 'Choose another' : 'Choose a fragrance'}
            onPress={onFind}
          />
        </ChipRow>
      </Labelled>
    </>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: scalable(168) } });
