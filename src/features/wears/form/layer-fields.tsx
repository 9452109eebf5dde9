import { Fragment, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FragrancePicker } from '@/components/fragrance/fragrance-picker';
import { MAX_LAYERS } from '@/domain/fields';
import { listSummaries } from '@/store/fragrances/collection';
import { useLiveQuery } from '@/store/react/use-live-query';
import type { WearDetail } from '@/store/wears/queries';
import { Button } from '@/ui/controls/button';
import { Labelled } from '@/ui/controls/labelled';
import { Card, Divider } from '@/ui/layout/layout';

import { LayerSlot } from './layer-slot';
import { EMPTY_SLOT, withFragrance, type Slot, type WearControl } from './wear-values';

interface Props {
  control: WearControl;
  saved: WearDetail | undefined;
}

function fragranceIds(slots: Slot[]): string[] {
  return slots.flatMap(({ fragrance }) => fragrance?.id ?? []);
}

export function LayerFields({ control, saved }: Props): ReactElement {
  const { field, formState } = useController({ control, name: 'layers' });
  const slots = field.value;
  const errors = formState.errors.layers;
  // The place that the picker fills. One past the last slot adds a layer.
  const [picking, setPicking] = useState<number | null>(null);
  // A correction made from this form changes a balance under the draft.
  const current = useLiveQuery(listSummaries, fragranceIds(slots));

  function put(index: number, slot: Slot): void {
    field.onChange([...slots.slice(0, index), slot, ...slots.slice(index + 1)]);
  }

  function addLayer(): void {
    if (slots.every((slot) => slot.fragrance)) setPicking(slots.length);
    else put(slots.length, EMPTY_SLOT);
  }

  return (
    <Labelled
      label="Layers"
      aside={`${slots.length} of ${MAX_LAYERS}`}
      error={errors?.message ?? errors?.root?.message}
    >
      <Card padded={false}>
        {slots.map((slot, index) => (
          <Fragment key={index}>
            <LayerSlot
              position={index + 1}
              fragrance={current?.find(({ id }) => id === slot.fragrance?.id) ?? slot.fragrance}
              sprays={slot.sprays}
              saved={saved?.layers.find((layer) => layer.fragranceId === slot.fragrance?.id)}
              errors={errors?.[index]}
              finishing={{
                chosen: slot.finish,
                onChange: (finish) => put(index, { ...slot, finish, settle: false }),
                settle: slot.settle,
                onSettle: (settle) => put(index, { ...slot, settle }),
              }}
              onChoose={() => setPicking(index)}
              onChangeSprays={(sprays) => put(index, { ...slot, sprays, doseChosen: true })}
              onRemove={
                slots.length > 1
                  ? () => field.onChange(slots.filter((_, other) => other !== index))
                  : undefined
              }
            />
            <Divider />
          </Fragment>
        ))}
        <Button
          variant="text"
          icon="add"
          label="Add layer"
          disabled={slots.length >= MAX_LAYERS}
          onPress={addLayer}
        />
      </Card>
      <FragrancePicker
        open={picking !== null}
        exclude={fragranceIds(slots.filter((_, index) => index !== picking))}
        onPick={(fragrance) =>
          picking !== null && put(picking, withFragrance(slots[picking] ?? EMPTY_SLOT, fragrance))
        }
        onClose={() => setPicking(null)}
      />
    </Labelled>
  );
}
