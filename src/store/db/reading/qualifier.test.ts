import { openDevice } from '@test/device';

import { qualifier, scentQualifier } from './qualifier';
import { fragrances } from '../schema';

test('a name gets only the words that tell it from its namesakes', async () => {
  const device = await openDevice();
  const cases = [
    [{ house: 'Zoologist', name: 'Squid', format: 'sample' }, null, null],
    [{ house: 'Serge Lutens', name: 'Chergui' }, 'Bottle', null],
    [{ house: 'serge lutens', name: 'CHERGUI', format: 'decant' }, 'Decant', null],
    [{ house: 'Yves Saint Laurent', name: 'L’Homme' }, 'Yves Saint Laurent', 'Yves Saint Laurent'],
    [{ house: 'Prada', name: "L'Homme" }, 'Prada · Bottle', 'Prada'],
    [{ house: 'Prada', name: 'L’Homme', format: 'sample' }, 'Prada · Sample', 'Prada'],
    [{ house: 'Guerlain', name: 'Shalimar', concentration: 'edp' }, 'EDP', 'EDP'],
    [{ house: 'Guerlain', name: 'Shalimar', concentration: 'edt' }, 'EDT', 'EDT'],
  ];
  for (const [details] of cases) await device.add(details);
  const found = await device.store.read((db) =>
    db.select({ qualifier, scentQualifier }).from(fragrances).orderBy(fragrances.createdAt),
  );
  expect(found).toEqual(
    cases.map(([, container, scent]) => ({ qualifier: container, scentQualifier: scent })),
  );
});
