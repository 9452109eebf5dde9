import { useState, type ReactElement } from 'react';

import { FormSheet } from '@/components/correction/form-sheet';
import { areSettled, DateQuestion } from '@/components/date-question';
import { useSubmit } from '@/components/use-submit';
import { STATUS_LABELS } from '@/domain/labels';
import type { Day } from '@/domain/model';
import { useToday } from '@/platform/time/use-clock';
import { changeGoneDay } from '@/store/fragrances/commands';
import type { FragranceDetail } from '@/store/fragrances/detail';
import { DateField } from '@/ui/fields/date-field';
import { Column } from '@/ui/layout/layout';

interface Props {
  fragrance: FragranceDetail;
  onClose: () => void;
}

export function GoneDaySheet({ fragrance, onClose }: Props): ReactElement {
  const { id, status, goneOn, acquiredOn } = fragrance;
  const today = useToday();
  const { submit, failure } = useSubmit({ close: onClose, done: 'Saved' });
  const [day, setDay] = useState(goneOn);
  const [kept, setKept] = useState<Day[]>(goneOn ? [goneOn] : []);
  return (
    <FormSheet
      open
      title={`${STATUS_LABELS[status]} on`}
      failure={failure?.message}
      onSave={() => areSettled([day], kept) && submit(changeGoneDay, id, day)}
      onClose={onClose}
    >
      <Column gap="xs">
        <DateField
          hideLabel
          clearable
          label="Date"
          placeholder="Not known"
          value={day}
          min={acquiredOn && acquiredOn <= today ? acquiredOn : undefined}
          max={today}
          onChange={setDay}
        />
        <DateQuestion day={day} kept={kept} onChange={setKept} />
      </Column>
    </FormSheet>
  );
}
