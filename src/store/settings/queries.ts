import type { Occasion } from '@/domain/model';
import { listed } from '@/domain/occasions';
import { readSettings, type Settings } from '@/domain/settings';

import type { Db } from '../db/driver';
import { prepared } from '../db/reading/prepared';
import { occasions, settings } from '../db/schema';

const allSettings = prepared((db) => db.select().from(settings));
const allOccasions = prepared((db) => db.select().from(occasions));

export async function getSettings(db: Db): Promise<Settings> {
  return readSettings(await allSettings(db).all());
}

export async function listOccasions(db: Db): Promise<Occasion[]> {
  return listed(await allOccasions(db).all());
}
