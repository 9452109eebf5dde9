import { usualDose } from '@/domain/amounts';
import { fullName } from '@/domain/labels';
import type { Dataset, Instant } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { scentKeys } from '@/domain/scents';
import { readSettings } from '@/domain/settings';
import type { CommandContext } from '@/domain/time/command-context';
import { remembered } from '@/lib/memoize';
import { filtered, flatMapped, groupedBy, mapped, type Work } from '@/lib/work';

import { UNKNOWN_HOUSE } from '../cells/names';
import { counted, fileNote, quoted } from '../problems';
import type { Targets } from '../row';
import { textChecks } from '../rows/checked-text';
import { indexCollection } from '../rows/collection-index';
import type { FragranceRow } from '../rows/fragrance-rows';
import type { Scent } from '../rows/scent-reader';
import type { SheetReader } from '../rows/sheet-reader';
import { nameMatcher, type WornName } from '../rows/wear-matching';
import { readWearRows } from '../rows/wear-rows';
import type { ImportPlan, PlannedLayer, PlannedWear } from './plan';
import { fixedIdOf, presentWears, withSignatures, type MatchedWear } from './present-wears';

interface Dose {
  /** Any key of the container. */
  of: string;
  wornAt: Instant;
  sprays: number;
}

/** As everywhere in the app, the containers of a scent have one usual dose. */
function* usualDoses(data: Dataset, doses: readonly Dose[]): Work<(of: string) => number> {
  const keys = scentKeys(data.fragrances);
  const scents = new Map(data.fragrances.map(({ id }, index) => [id, keys[index]!]));
  const scentOf = (container: string): string => scents.get(container) ?? container;
  const byScent = yield* groupedBy(doses, ({ of }) => scentOf(of));
  return remembered((of) => {
    const newestFirst = (byScent.get(scentOf(of)) ?? []).sort((a, b) => b.wornAt - a.wornAt);
    return usualDose(newestFirst.map(({ sprays }) => sprays));
  });
}

export function scentLabel({ house, typedName }: Scent): string {
  return house ? fullName({ house, name: typedName }) : typedName;
}

function containerKey({ key, target }: WornName): string {
  return typeof target === 'string' ? key : target.id;
}

function refusalOf({ names }: MatchedWear, check: ReturnType<typeof textChecks>): string | null {
  const skipped = names.find(({ target }) => target === 'skip');
  if (skipped) return `You skip ${quoted(scentLabel(skipped.scent))}.`;
  if (names.length > 1 && new Set(names.map(containerKey)).size < names.length) {
    return 'The same fragrance can’t be in one wear twice.';
  }
  try {
    for (const { scent } of names.filter(({ target }) => target === 'create')) {
      check.house(scent.house ?? UNKNOWN_HOUSE);
      check.name(scent.name);
    }
    return null;
  } catch (error) {
    if (error instanceof RuleError) return error.message;
    throw error;
  }
}

/** A wear log says nothing of the container, so its amount is not tracked. */
function created(
  { house, name, concentration, format }: Scent,
  row: number,
  sprayRate: number,
): FragranceRow {
  const blank = {
    size: null,
    acquiredOn: null,
    openedOn: null,
    initialAmount: null,
    tags: [],
    notes: '',
  };
  const details = {
    house: house ?? UNKNOWN_HOUSE,
    name,
    concentration: concentration ?? null,
    format: format ?? 'bottle',
  };
  return {
    row,
    draft: { ...blank, ...details, status: 'owned', sprayRate },
    left: null,
    formatGuessed: !format,
  };
}

function openNamesOf(wears: MatchedWear[]): ImportPlan['openNames'] {
  const counts = new Map<WornName, number>();
  for (const name of wears.flatMap(({ names }) => names)) {
    if (name.containers.length !== 1) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts].map(([name, count]) => ({ ...name, wears: count }));
}

export function* planWears(
  sheet: SheetReader,
  targets: Targets,
  data: Dataset,
  context: CommandContext,
): Work<Partial<ImportPlan>> {
  const index = yield* indexCollection(data.fragrances);
  const nameOf = nameMatcher(index, targets);
  const rows = yield* readWearRows(sheet, data, index, context);
  yield 0.6;
  const named = yield* mapped(rows, (row) => ({ row, names: row.layers.map(nameOf) }));
  const matched = yield* withSignatures(named);
  const present = yield* presentWears(matched, data);
  const missing = matched.filter((wear) => !present.has(wear));
  const check = textChecks();
  const accepted = yield* filtered(missing, (wear) => {
    const message = refusalOf(wear, check);
    if (message) sheet.problems.push({ row: wear.row.row, outcome: 'skipped', message });
    return !message;
  });

  const undosed = accepted.filter(({ row }) =>
    row.layers.some(({ sprays }) => sprays === null),
  ).length;
  if (undosed)
    sheet.problems.push(
      fileNote(`The usual dose is taken for ${counted(undosed, 'wear')} without sprays.`),
    );
  const doseOf = yield* usualDoses(data, [
    ...(yield* flatMapped(data.wears, ({ layers, wornAt }) =>
      layers.map(({ fragranceId, sprays }) => ({ of: fragranceId, wornAt, sprays })),
    )),
    ...(yield* flatMapped(accepted, ({ row: { layers, wornAt }, names }) =>
      layers.flatMap(({ sprays }, nth) =>
        sprays ? [{ of: containerKey(names[nth]!), wornAt, sprays }] : [],
      ),
    )),
  ]);

  const { defaultMlPerSpray } = readSettings(data.settings);
  const fragrances = new Map<WornName, FragranceRow>();
  function fragranceOf(name: WornName, row: number): PlannedLayer['fragrance'] {
    if (typeof name.target !== 'string') return name.target;
    if (!fragrances.has(name)) fragrances.set(name, created(name.scent, row, defaultMlPerSpray));
    return fragrances.get(name)!;
  }
  const wears = yield* mapped(accepted, (wear): PlannedWear => {
    const layers = wear.names.map((name, nth) => ({
      fragrance: fragranceOf(name, wear.row.row),
      sprays: wear.row.layers[nth]!.sprays ?? doseOf(containerKey(name)),
    }));
    return { ...wear.row, id: fixedIdOf(wear), layers };
  });

  return {
    wears,
    fragrances: [...fragrances.values()],
    openNames: openNamesOf(missing),
    present: yield* mapped(
      matched.filter((wear) => present.has(wear)),
      ({ row }) => ({
        row: row.row,
        label: row.layers.map(({ scent }) => scentLabel(scent)).join(' + '),
      }),
    ),
  };
}
