import { usualDose } from '@/domain/amounts';
import type { Dataset, Day, Fragrance, Instant, Wear } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { scentKeys } from '@/domain/scents';
import { readSettings } from '@/domain/settings';
import { matchKey } from '@/domain/text/text';
import type { CommandContext } from '@/domain/time/command-context';
import { localTime, MINUTE } from '@/domain/time/days';
import { remembered } from '@/lib/memoize';
import { filtered, flatMapped, groupedBy, mapped, type Work } from '@/lib/work';

import { UNKNOWN_HOUSE } from '../cells/names';
import { counted, fileNote, quoted } from '../problems';
import { textChecks } from '../rows/checked-text';
import { indexCollection } from '../rows/collection-index';
import type { ImportDraft } from '../rows/draft';
import type { FragranceRow } from '../rows/fragrance-rows';
import { labelOf, respeller, type Spelling } from '../rows/likely-names';
import type { Scent } from '../rows/scent-reader';
import type { SheetReader } from '../rows/sheet-reader';
import { containerOn, houseAsked, nameMatcher, type WornName } from '../rows/wear-matching';
import { readWearRows, type WearRow } from '../rows/wear-rows';
import type { Comparison, Facts } from './pair-off';
import type { ImportPlan, PlannedWear } from './plan';
import { withClaim } from './plan-fragrances';
import { memoryOf, recognise, type Claim } from './recognise';

/** With a name for each layer. */
type Item = WearRow & Claim & { names: WornName[] };
/** The key of a container's scent: its house, name and concentration, between tabs. */
type ScentOf = (id: string) => string;

interface Dose {
  /** Any key of the container. */
  of: string;
  wornAt: Instant;
  sprays: number;
}

/** As everywhere in the app, the containers of a scent have one usual dose. */
function* usualDoses(scentOf: ScentOf, doses: readonly Dose[]): Work<(of: string) => number> {
  const byScent = yield* groupedBy(doses, ({ of }) => scentOf(of));
  return remembered((of) => {
    const newestFirst = (byScent.get(scentOf(of)) ?? []).sort((a, b) => b.wornAt - a.wornAt);
    return usualDose(newestFirst.map(({ sprays }) => sprays));
  });
}

export function scentLabel({ house, typedName }: Scent): string {
  return labelOf({ house, name: typedName });
}

function containerKey(day: Day, name: WornName): string {
  const container = containerOn(day, name);
  return typeof container === 'string' ? name.key : container.id;
}

/** A bottle and its decant are one scent here, since a sheet seldom says which was worn. */
function comparisons(scentOf: ScentOf, idOf: (item: Item) => string): Comparison<Item, Wear>[] {
  const [parts, key] = [remembered((id) => scentOf(id).split('\t')), remembered(matchKey)];
  const meanings = new Map<WornName, Facts>();
  /** What its containers don't agree on is open. A name that has none agrees with nothing. */
  function meaningOf(name: WornName): Facts {
    const { target, containers } = name;
    if (typeof target === 'string') return ['', '', ''];
    if (meanings.has(name)) return meanings.get(name)!;
    const others = containers.includes(target) ? containers : [];
    const agreed = parts(target.id).map((part, nth) =>
      others.every(({ id }) => parts(id)[nth] === part) ? part : null,
    );
    return meanings.set(name, agreed).get(name)!;
  }
  const inOrder = (scents: Facts[]): Facts =>
    scents.sort((a, b) => ([a[1], a[0]].join() < [b[1], b[0]].join() ? -1 : 1)).flat();
  const ofRow = ({ day, timed, wornAt, names }: Item): Facts => [
    day,
    timed ? Math.floor(wornAt / MINUTE) : null,
    ...inOrder(names.map(meaningOf)),
  ];
  const ofWear = ({ wornAt, utcOffset, layers }: Wear): Facts => [
    localTime(wornAt, utcOffset).day,
    Math.floor(wornAt / MINUTE),
    ...inOrder(layers.map(({ fragranceId }) => parts(fragranceId))),
  ];
  const details = ({ layers, notes, occasion, rating }: Item | Wear): Facts => [
    layers.some(({ sprays }) => sprays === null) ? null : layers.map(({ sprays }) => sprays).join(),
    [notes, key(occasion ?? ''), rating].join(),
  ];
  return [
    [(item) => [idOf(item)], ({ id }) => [id]],
    [(row) => [...details(row), ...ofRow(row)], (wear) => [...details(wear), ...ofWear(wear)]],
    [ofRow, ofWear],
  ];
}

function refusalOf({ day, names }: Item, check: ReturnType<typeof textChecks>): string | null {
  const skipped = names.find(({ target }) => target === 'skip');
  if (skipped) return `You skip ${quoted(scentLabel(skipped.scent))}.`;
  if (
    names.length > 1 &&
    new Set(names.map((name) => containerKey(day, name))).size < names.length
  ) {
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
  const blank = { size: null, acquiredOn: null, openedOn: null, initialAmount: null, notes: '' };
  const scent = { house: house ?? UNKNOWN_HOUSE, name, concentration: concentration ?? null };
  const kind = { format: format ?? 'bottle', status: 'owned' } as const;
  const draft = { ...blank, ...scent, ...kind, tags: [], sprayRate };
  return { row, draft, left: null, formatGuessed: !format };
}

/** Each name with the rows that have it, the most worn first. */
function* rowsByName(items: Item[]): Work<[WornName, { row: number }[]][]> {
  const layers = yield* flatMapped(items, ({ row, names }) => names.map((name) => ({ row, name })));
  return [...(yield* groupedBy(layers, ({ name }) => name))].sort(
    (a, b) => b[1].length - a[1].length,
  );
}

export function* planWears(
  sheet: SheetReader,
  draft: ImportDraft,
  data: Dataset,
  context: CommandContext,
): Work<Partial<ImportPlan>> {
  const { targets } = draft;
  const index = yield* indexCollection(data.fragrances);
  const nameOf = nameMatcher(index, targets);
  const scents = new Map(
    scentKeys(data.fragrances).map((key, nth) => [data.fragrances[nth]!.id, key]),
  );
  const scentOf: ScentOf = (id) => scents.get(id) ?? id;
  const items = yield* mapped(yield* readWearRows(sheet, data, index, context), (row): Item => {
    const names = row.layers.map(nameOf);
    const time = row.timed ? [localTime(row.wornAt, row.utcOffset).time] : [];
    const said = `imported wear ${[row.day, ...names.map(({ key }) => key), ...time].join('\n')}`;
    // Wears that were skipped for want of their fragrance are new again once it is here.
    return {
      ...row,
      names,
      said,
      proviso: `${names.every(({ containers }) => containers.length)}`,
    };
  });
  yield 0.6;
  const memory = memoryOf(data, draft);
  const found = yield* recognise(
    items,
    data.wears,
    (idOf) => comparisons(scentOf, idOf),
    memory,
    asMeant,
  );

  function* asMeant(unknown: Item[]): Work<Item[]> {
    const open = (yield* rowsByName(unknown)).filter(([{ key }]) => !(key in targets));
    const strange = open.flatMap(([{ scent, containers }]) => (containers.length ? [] : [scent]));
    const respell = respeller<Spelling>(strange.length ? data.fragrances : [], sheet.ask, strange);
    const meant = new Map<WornName, WornName>();
    for (const [name, [first]] of open) {
      const house = houseAsked(name, first!.row, sheet.ask);
      const spelling = name.containers.length
        ? house && { house }
        : respell(name.scent, first!.row);
      if (!spelling) continue;
      meant.set(name, nameOf({ scent: { ...name.scent, ...spelling }, fragranceId: null }));
    }
    return yield* mapped(unknown, (item) =>
      item.names.some((name) => meant.has(name))
        ? { ...item, names: item.names.map((name) => meant.get(name) ?? name) }
        : item,
    );
  }

  const check = textChecks();
  const accepted = yield* filtered(found.added, (item) => {
    const message = refusalOf(item, check);
    if (message) sheet.problems.push({ row: item.row, outcome: 'skipped', message });
    return !message;
  });
  const undosed = accepted.filter(({ layers }) => layers.some(({ sprays }) => sprays === null));
  const rule = `The usual dose is taken for ${counted(undosed.length, 'wear')} without sprays.`;
  if (undosed.length)
    sheet.problems.push(
      fileNote(
        rule,
        undosed.map(({ row }) => row),
      ),
    );
  const doseOf = yield* usualDoses(scentOf, [
    ...(yield* flatMapped(undosed.length ? data.wears : [], ({ layers, wornAt }) =>
      layers.map(({ fragranceId, sprays }) => ({ of: fragranceId, wornAt, sprays })),
    )),
    ...(yield* flatMapped(undosed.length ? accepted : [], ({ day, layers, wornAt, names }) =>
      layers.flatMap(({ sprays }, nth) =>
        sprays ? [{ of: containerKey(day, names[nth]!), wornAt, sprays }] : [],
      ),
    )),
  ]);

  const { defaultMlPerSpray } = readSettings(data.settings);
  const toCreate = (yield* rowsByName(accepted)).filter(([{ target }]) => target === 'create');
  const rows = toCreate.map(([{ scent }, [first]]) =>
    withClaim(created(scent, first!.row, defaultMlPerSpray)),
  );
  const all = { ...memory, anyway: new Set(rows.map(({ row }) => row)) };
  const { added: fragrances } = yield* recognise(rows, data.fragrances, () => [], all);
  const made = new Map(toCreate.map(([name], nth) => [name, fragrances[nth]!]));
  return {
    fragrances,
    wears: yield* mapped(accepted, ({ names, ...wear }): PlannedWear => ({
      ...wear,
      layers: names.map((name, nth) => ({
        fragrance: made.get(name) ?? (containerOn(wear.day, name) as Fragrance),
        sprays: wear.layers[nth]!.sprays ?? doseOf(containerKey(wear.day, name)),
      })),
    })),
    openNames: (yield* rowsByName(found.added)).flatMap(([name, { length: wears }]) =>
      name.containers.length === 1 ? [] : [{ ...name, wears }],
    ),
    present: yield* mapped(found.present, ([{ row, day, layers }, wear]) => ({
      row,
      day,
      label: layers.map(({ scent }) => scentLabel(scent)).join(' + '),
      containers: wear?.layers.map(({ fragranceId }) => index.byId(fragranceId)!) ?? [],
    })),
  };
}
