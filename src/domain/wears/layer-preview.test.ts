import { changeSprayRate } from '@/store/fragrances/commands';
import { reverseEntry } from '@/store/ledger/commands';
import { editWear } from '@/store/wears/commands';
import { getWear } from '@/store/wears/queries';
import { openDevice } from '@test/device';

import { previewLayer } from './dose';

test('a new layer is deducted at the container’s rate', () => {
  expect(previewLayer({ balance: 20, sprayRate: 75 }, 3)).toEqual({ delta: -23, left: -3 });
});

test.each([
  { reversed: false, sprays: 4, delta: -40, left: 9960 },
  { reversed: false, sprays: 6, delta: -60, left: 9940 },
  { reversed: true, sprays: 4, delta: 0, left: 10000 },
  { reversed: true, sprays: 2, delta: -20, left: 9980 },
])(
  'editing 4 sprays to $sprays (reversed: $reversed) leaves what was previewed',
  async ({ reversed, sprays, ...expected }) => {
    const device = await openDevice();
    const fragranceId = await device.add();
    const id = await device.wear({ [fragranceId]: 4 });
    const deduction = (await device.data()).entries.find((entry) => entry.kind === 'wear')!;
    if (reversed) await reverseEntry(device.store, deduction.id);
    await changeSprayRate(device.store, fragranceId, 150);

    const layer = (await device.store.read((db) => getWear(db, id)))!.layers[0]!;
    expect(previewLayer(layer.fragrance, sprays, layer)).toEqual(expected);
    await editWear(device.store, id, () => ({ layers: [{ fragranceId, sprays }] }));
    expect(await device.balance(fragranceId)).toBe(expected.left);
  },
);
