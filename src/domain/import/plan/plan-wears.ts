import { usualDose } from '@/domain/amounts';
import { idOf } from '@/domain/ids';
import type { Instant, Wear } from '@/domain/model';
import { scentKeys } from '@/domain/scents';
import { readSettings } from '@/domain/settings';
import { matchKey } from '@/domain/text/text';
import { localTime, MINUTE } from '@/domain/time/days';
import { remembered } from '@/lib/memoize';
import { each, filtered, flatMapped, groupedBy, keyedBy, mapped, type Work } from '@/lib/work';

import { UNKNOWN_HOUSE, type Spelling } from '../cells/names';
import { counted } from '../findings';
import type { FragranceRow } from '../rows/fragrance-rows';
import { respeller } from '../rows/likely-names';
import type { Scent } from '../rows/scent-reader';
import type { SheetReader } from '../rows/sheet-reader';
import { readWearRows, type WearRow } from '../rows/wear-rows';
import {
  containerOn,
  houseAsked,
  nameMatcher,
  scentLabel,
  type WornName,
} from '../rows/worn-names';
import type { ImportPlan, PlannedFragrance, PlannedWear } from './plan';
import { withClaim } from './plan-fragrances';
import { numbering, recognise, type Claim, type Comparison, type Facts } from './recognise';

/** With a name for each layer. */
type Item = WearRow & Claim & { names: WornName[] };
/** The key of a container's scent: its house, name and concentration, between tabs. */
type ScentOf = (id: string) => string;
type Dosed = { wornAt: Instant; layers: { fragranceId: string; sprays: number }[] };

const TWICE = 'The same fragrance can’t be in one wear twice.';

/** Fills each dose of 0. As everywhere in the app, the containers of a scent have one usual dose. */
function* fillDoses(wears: Dosed[], earlier: Dosed[], scentOf: ScentOf): Work {
  const newestFirst = [...earlier, ...wears].sort((a, b) => b.wornAt - a.wornAt);
  const layers = yield* flatMapped(newestFirst, ({ layers }) => layers);
  const byScent = yield* groupedBy(layers, ({ fragranceId }) => scentOf(fragranceId));
  for (const doses of byScent.values()) {
    const usual = usualDose(doses.map(({ sprays }) => sprays).filter(Boolean));
    yield* each(doses, (dose) => dose.sprays || (dose.sprays = usual));
  }
}

/** A bottle and its decant are one scent here, since a sheet seldom says which was worn. */
function comparisons(scentOf: ScentOf): Comparison<Item, Wear>[] {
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
    [({ firstId }) => [firstId!], ({ id }) => [id]],
    [(row) => [...details(row), ...ofRow(row)], (wear) => [...details(wear), ...ofWear(wear)]],
    [ofRow, ofWear],
  ];
}

/** A blank cell says nothing. */
function saysOtherwise(row: Item, wear: Wear): boolean {
  const doses = wear.layers.map(({ sprays }) => sprays);
  return (
    row.layers.some(({ sprays }) => sprays && !doses.includes(sprays)) ||
    (['rating', 'longevityHours'] as const).some((key) => row[key] && row[key] !== wear[key]) ||
    (!!row.occasion && matchKey(row.occasion) !== matchKey(wear.occasion ?? '')) ||
    !wear.notes.includes(row.notes)
  );
}

/** A wear log says nothing of the container, so its amount is not tracked. */
function created({ format, ...scent }: Scent, row: number, sprayRate: number): FragranceRow {
  const blank = { size: null, acquiredOn: null, openedOn: null, initialAmount: null, notes: '' };
  const { house, name, concentration = null } = scent;
  const kind = { concentration, format: format ?? 'bottle', status: 'owned' } as const;
  const draft = { ...blank, ...kind, house: house ?? UNKNOWN_HOUSE, name, tags: [], sprayRate };
  return { row, draft, left: null, formatGuessed: !format };
}

/** Each name with the rows that have it, the most worn first. */
function* rowsByName(items: Item[]): Work<[WornName, { row: number }[]][]> {
  const layers = yield* flatMapped(items, ({ row, names }) => names.map((name) => ({ row, name })));
  const byName = yield* groupedBy(layers, ({ name }) => name);
  return [...byName].sort((a, b) => b[1].length - a[1].length);
}

export function* planWears(sheet: SheetReader): Work<Partial<ImportPlan>> {
  const { data } = sheet;
  const byId = yield* keyedBy(data.fragrances, idOf);
  const nameOf = yield* nameMatcher(byId, sheet.draft.targets);
  const scents = new Map(
    scentKeys(data.fragrances).map((key, nth) => [data.fragrances[nth]!.id, key]),
  );
  const scentOf: ScentOf = (id) => scents.get(id) ?? id;
  const items = yield* mapped(yield* readWearRows(sheet, nameOf), (row): Item => {
    const names = row.layers.map(({ scent, fragranceId }) => nameOf(scent, fragranceId));
    const time = row.timed ? [localTime(row.wornAt, row.utcOffset).time] : [];
    const said = `imported wear ${[row.day, ...names.map(({ key }) => key), ...time].join('\n')}`;
    // Wears that were skipped for want of their fragrance are new again once it is here.
    const proviso = `${names.every(({ containers }) => containers.length)}`;
    return { ...row, names, said, proviso };
  });
  yield 0.6;
  const found = yield* recognise(sheet, items, data.wears, comparisons(scentOf), asMeant);

  function* asMeant(unknown: Item[]): Work<Item[]> {
    const open = (yield* rowsByName(unknown)).filter(([{ key }]) => !(key in sheet.draft.targets));
    const strange = open.flatMap(([{ scent, containers }]) => (containers.length ? [] : [scent]));
    const respell = respeller<Spelling>(strange.length ? data.fragrances : [], sheet.ask, strange);
    const meant = new Map<WornName, WornName>();
    for (const [name, [first]] of open) {
      const { scent, containers } = name;
      const spelling = containers.length
        ? houseAsked(name, first!.row, sheet.ask)
        : respell(scent, first!.row);
      if (spelling) meant.set(name, nameOf({ ...scent, ...spelling }));
    }
    return yield* mapped(unknown, (item) => {
      const names = item.names.map((name) => meant.get(name) ?? name);
      return item.names.some((name) => meant.has(name)) ? { ...item, names } : item;
    });
  }

  const { defaultMlPerSpray: rate } = readSettings(data.settings);
  const accepted = yield* filtered(found.added, ({ row, day, names }) => {
    const isTwice = new Set(names.map((one) => containerOn(day, one) ?? one)).size < names.length;
    const message = names.find(({ refusal }) => refusal)?.refusal ?? (isTwice && TWICE);
    if (message) sheet.tell(row, 'skipped', message);
    return !message;
  });

  const freeId = numbering();
  const made = new Map<WornName, PlannedFragrance>();
  yield* each(yield* rowsByName(accepted), ([name, [first]]) => {
    const row = name.target === 'create' && withClaim(created(name.scent, first!.row, rate));
    if (row) made.set(name, { ...row, id: freeId(row, byId) });
  });
  const wears = yield* mapped(accepted, ({ names, ...wear }): PlannedWear => ({
    ...wear,
    layers: names.map((name, nth) => {
      const [here, sprays] = [containerOn(wear.day, name), wear.layers[nth]!.sprays ?? 0];
      const { id, draft } = here ? { id: here.id, draft: here } : made.get(name)!;
      return { fragranceId: id, fragrance: draft, sprays };
    }),
  }));
  const undosed = wears.flatMap(({ row, layers }) =>
    layers.every(({ sprays }) => sprays) ? [] : row,
  );
  if (undosed.length) {
    const rule = `The usual dose is taken for ${counted(undosed.length, 'wear')} without sprays.`;
    sheet.note(rule, undosed);
    yield* fillDoses(wears, data.wears, scentOf);
  }
  const unlike = yield* flatMapped(found.present, ([item, wear]) =>
    wear && saysOtherwise(item, wear) ? [item.row] : [],
  );
  if (unlike.length) {
    const rule = `The sheet has other details for ${counted(unlike.length, 'wear')} in your log.`;
    sheet.note(`${rule} An import changes no wear, so edit those in the Wear Log.`, unlike);
  }
  return {
    fragrances: [...made.values()],
    wears,
    marks: found.links,
    openNames: (yield* rowsByName(found.added)).flatMap(([name, { length: wears }]) =>
      name.containers.length === 1 ? [] : [{ ...name, wears }],
    ),
    present: yield* mapped(found.present, ([{ row, day, layers }, wear]) => ({
      row,
      day,
      label: layers.map(({ scent }) => scentLabel(scent)).join(' + '),
      containers: wear?.layers.map(({ fragranceId }) => byId.get(fragranceId)!) ?? [],
    })),
  };
}
