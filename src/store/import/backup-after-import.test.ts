import { openFile } from '@/domain/import/files/open-file';
import { firstDraft } from '@/domain/import/rows/draft';
import { atOnce } from '@test/at-once';
import { read, write } from '@test/backups';
import { openDevice } from '@test/device';

import { importSheet } from './commands';

test('imported fragrances and wears come back from a backup unchanged', async () => {
  const device = await openDevice({ now: Date.parse('2027-01-01T12:00:00Z') });
  const files = [
    'House,Name,Size,Left\nDior,Homme,100 ml,40 ml\nChanel,Coromandel,,\nCreed,Aventus,,5 ml',
    'Date,Fragrance,Sprays,Rating\n2026-01-20,Dior Homme,3,4\n2026-01-21,Chanel Coromandel,2,5',
  ];
  for (const text of files)
    await importSheet(device.store, atOnce(firstDraft(await openFile(Buffer.from(text)))));
  const data = await device.data();
  expect(data.wears).toHaveLength(2);
  expect((await read(await write(data))).data).toEqual(data);
});
