import { openDevice } from '@test/device';
import { expectConsistent } from '@test/invariants';
import { sampleData } from '@test/sample-data';

test('a data set larger than one batch reads back exactly as it was written', async () => {
  const data = sampleData({ fragrances: 60, wears: 2100 });
  data.fragrances[0].notes = 'quotes " \' \\ line\nbreak 🌿 \u2028 [1] {"a":1}';
  data.fragrances[1].name = '02';
  data.fragrances[2].notes = '["looks","like","json"]';
  data.wears[0].longevityHours = 7.33;
  const device = await openDevice();
  await device.load(data);
  expect(await device.data()).toEqual(data);
});

test('the sample data keeps the ledger’s invariants', () => {
  const data = sampleData({ fragrances: 30, wears: 300, seed: 5 });
  expect(data.wears).toHaveLength(300);
  expectConsistent(data);
});
