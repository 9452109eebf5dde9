import { readFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { read, sealed, write } from '@test/backups';
import { openDevice } from '@test/device';
import { seedDatabase } from '@test/fakes/sqlite';
import { databaseFile } from '@test/node-sqlite';

// On a phone, the first release could import "3/19/2024" as the third day of month 19.
const STORED = { acquiredOn: '2024-19-03', openedOn: '2024-25-04' };
const MEANT = { acquiredOn: '2024-03-19', openedOn: '2024-04-25' };

test('a database with such days opens with them mended, and backs up', async () => {
  seedDatabase('phone.db', 'test/fixtures/database-v1.db');
  const file = new DatabaseSync(databaseFile('phone.db'));
  file.prepare('update fragrances set acquiredOn = :acquiredOn, openedOn = :openedOn').run(STORED);
  file.close();
  const data = await (await openDevice({ name: 'phone.db' })).data();
  const { fragrances } = (await read(await write(data))).data;
  expect(fragrances.length).toBeGreaterThan(0);
  for (const fragrance of fragrances) expect(fragrance).toMatchObject(MEANT);
});

test('a backup of that release is read with them mended, and a later one is refused', async () => {
  const { data } = JSON.parse(readFileSync('test/fixtures/backup-v2.json', 'utf8'));
  Object.assign(data.fragrances[0], STORED);
  expect((await read(sealed(data, 2))).data.fragrances[0]).toMatchObject(MEANT);
  await expect(read(sealed(data, 3))).rejects.toThrow(/acquiredOn/);
});
