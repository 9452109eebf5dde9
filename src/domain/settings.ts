import { z } from 'zod';

import { DEFAULT_SPRAY_RATE } from './amounts';
import { fields } from './fields';
import type { Setting } from './model';

const VOLUME_UNITS = ['ml', 'floz'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type Appearance = (typeof APPEARANCES)[number];

/** Stored and backed up as text under these keys. The rate is decimal ml there. */
const storedSettings = z.object({
  defaultMlPerSpray: z
    .codec(z.string(), z.number().pipe(z.custom<number>(isSprayRate)), {
      decode: (text) => Math.round(Number(text) * 1000),
      encode: (rate) => String(rate / 1000),
    })
    .catch(DEFAULT_SPRAY_RATE),
  volumeUnit: z.enum(VOLUME_UNITS).catch('ml'),
  appearance: z.enum(APPEARANCES).catch('system'),
  countScentsTogether: z.stringbool().catch(false),
});

function isSprayRate(rate: unknown): boolean {
  return fields.sprayRate.safeParse(rate).success;
}

export type Settings = z.output<typeof storedSettings>;
export type SettingKey = keyof Settings;
export const SETTING_KEYS = Object.keys(storedSettings.shape) as SettingKey[];

/** A missing or unreadable value gives the default. */
export function readSettings(rows: readonly Pick<Setting, 'key' | 'value'>[]): Settings {
  return storedSettings.parse(Object.fromEntries(rows.map(({ key, value }) => [key, value])));
}

export function settingText<Key extends SettingKey>(key: Key, value: Settings[Key]): string {
  return storedSettings.encode({ ...readSettings([]), [key]: value })[key];
}
