import { searchTerms } from '@/domain/text/text';

import type { Role } from './roles';
import { groupOf, isUsedWord, isWellKnownHouse } from './value-words';
import { wordList, wordTable } from './word-table';

/** Whole headings. Where one stands under several roles, the column's values decide. */
export const rolesOfHeading = wordTable<Role>({
  house: `house, brand, maker, designer, manufacturer, company, label, brand name, house name,
    designer house, brand house, house brand, perfume house, fragrance house, perfume brand,
    fragrance brand, perfumery, make, brands, houses, marke, haus, hersteller, dufthaus, marque,
    maison, marca, casa, fabricante, produttore, merk, marka`,
  name: `name, fragrance, perfume, scent, cologne, frag, title, product, item, fragrance name,
    perfume name, scent name, product name, item name, cologne name, fragrances, perfumes, scents,
    colognes, sotd, sote, sotn, scent day, fragrance worn, perfume worn, scent worn, worn, wore, wearing,
    layer, layers, layered with, layering, combo, combination, house and name, brand and name,
    brand name and fragrance, duft, düfte, duftname, parfum, parfums, parfümname, bezeichnung,
    nom, nom parfum, nombre, nombre perfume, fragancia, nome, nome profumo, profumo, fragranza,
    naam, nazwa`,
  concentration: `concentration, conc, strength, type, formulation, version, edp edt, edt edp,
    konzentration, typ, art, concentración, tipo, concentrazione`,
  format: `format, type, container, form, kind, bottle type, container type, bottle, packaging,
    presentation, category, bottle sample, bottle decant, size, typ, art, behälter, gebinde,
    contenant, formato, envase, tipo`,
  size: `size, volume, vol, capacity, bottle size, bottle volume, bottle, amount, quantity, qty,
    original size, full size, sizes, größe, groesse, inhalt, menge, füllmenge, volumen, flakongröße,
    taille, contenance, quantité, tamaño, capacidad, cantidad, dimensione, capacità, formato,
    quantità, misura`,
  left: `left, remaining, amount left, amount remaining, remaining amount, volume left, balance,
    current balance, current amount, current volume, current level, level, fill, fill level, full,
    fullness, juice left, remains, rest, restmenge, füllstand, übrig, verbleibend, reste, restant,
    niveau, restante, queda, nivel, rimanente, rimasto, residuo, livello`,
  initial: 'initial, initial amount, starting amount, start amount, anfangsmenge',
  sprayRate: 'per spray, spray rate, spray volume',
  quantity: `quantity, qty, count, bottles, number bottles, no bottles, copies, units, amount,
    anzahl, stück, menge, quantité, nombre, cantidad, unidades, quantità, pezzi`,
  status: `status, state, owned, own, ownership, have, zustand, besitz, statut, état, estado,
    stato`,
  day: `date, day, when, date worn, worn, worn at, wear date, timestamp, date time, datum, tag,
    getragen, getragen am, jour, porté, fecha, día, data, giorno`,
  acquired: `acquired, bought, purchased, purchase, received, added, obtained, date, date acquired,
    date bought, date purchased, date purchase, order date, date added, date received, date entry,
    acquired date, acquisition date, purchase date, year bought, year purchased, owned since, since,
    gekauft, gekauft am, kaufdatum, erworben, datum, achat, acheté, date d’achat, acquis, comprado,
    compra, fecha compra, adquirido, fecha, acquistato, acquisto, data acquisto, data d’acquisto,
    data`,
  opened: `opened, open, date opened, opened date, open date, first used, first use, geöffnet,
    geöffnet am, angebrochen, ouvert, date d’ouverture, abierto, fecha apertura, aperto,
    data apertura`,
  time: 'time, time day, time worn, time applied, hour, zeit, uhrzeit, heure, hora, ora, orario',
  sprays: `sprays, spray, spray count, number sprays, no sprays, num sprays, total sprays, spritz,
    spritzes, pumps, dose, sprüher, sprühstöße, pulvérisations, vaporisations, pschitts,
    pulverizaciones, atomizaciones, spruzzi`,
  occasion: `occasion, occasions, event, activity, setting, context, situation, anlass,
    gelegenheit, ocasión, occasione`,
  rating: `rating, score, stars, rate, grade, enjoyment, overall, bewertung, wertung, sterne,
    punkte, note, notation, évaluation, nota, puntuación, valoración, calificación, voto,
    valutazione, punteggio, scent, duft`,
  longevity: `longevity, duration, lasted, hours, hours lasted, wear time, haltbarkeit, dauer,
    stunden, tenue, longévité, durée, duración, longevidad, durata, persistenza`,
  tags: `tags, tag, labels, keywords, schlagwörter, stichworte, mots clés, étiquettes, etiquetas,
    etichette`,
  notes: `notes, note, comment, comments, thoughts, remarks, review, impressions, impression,
    description, opinion, memo, notebook, personal notes, notiz, notizen, kommentar, bemerkung,
    bemerkungen, anmerkungen, commentaire, commentaires, remarques, avis, nota, notas, comentario,
    comentarios, observaciones, commento, commenti, appunti`,
});

/** Words that can be taken out of a heading without changing what it names. */
const isFillerWord = wordList(`my, the, of, in, on, out, today, todays, approx, de, du,
  del, di, le, la, el, il, mein, meine, mon, ma, mi`);

/** A heading with one of these is about something that the app doesn't keep. */
export const isForeignWord = wordList(`price, cost, paid, value, retail, msrp, spent, top, heart,
  middle, mid, base, key, main, breakdown, pyramid, accords, family, perfumer, nose, inspired,
  clone, dupe, similar, release, released, launch, launched, expiry, expires, last, times, total,
  average, avg, count, votes, weight, grams, g, gewicht, batch, code, url, link, image, photo, shop, store, seller, where, from, location,
  production, manufacture, manufactured, expiration, fragrantica, parfumo, community,
  per, $, €, £, country, gender, used, uses, wears, days, sold, sillage, projection, id, preis, prix, precio, prezzo, kopfnote,
  herznote, basisnote, tête, cœur, fond, salida, corazón, fondo, testa, cuore`);

/** As a heading, of a column or in a list, these sort fragrances as tags do. */
export const isTagWord = wordList(`season, seasons, family, families, accord, accords, genre, style,
  mood, vibe, weather, gender, occasion, occasions, category, time of day, spring, summer, fall,
  autumn, winter, day, night, date night, evening, work, office, daily, favorites, favourites, niche,
  designer, fresh, saison, saisons, jahreszeit, duftrichtung, famille, temporada, familia, stagione,
  famiglia`);

/** Under such a heading a bare 80 is as likely to be percent as ml. */
const isFullnessWord = wordList('level, fill, full, fullness, füllstand, niveau, nivel, livello');

export type Unit = 'ml' | 'oz' | 'cl' | 'percent' | 'hours' | 'minutes';

export const unitsOfWord = wordTable<Unit>({
  ml: 'ml, mls, milliliter, milliliters, millilitre, millilitres, cc, мл',
  oz: 'oz, floz, fl, ozs, ounce, ounces, fluid ounces',
  cl: 'cl',
  percent: '%, percent, percentage, pct, prozent',
  hours: 'h, hr, hrs, hour, hours, std, stunde, stunden, heure, heures, hora, horas, ora, ore',
  minutes: 'min, mins, minute, minutes, minuten, minutos, minuti',
});

export const isTotalsWord = wordList(`total, totals, grand total, subtotal, sum, count, average,
  avg, mean, summe, gesamt, insgesamt, durchschnitt, somme, moyenne, suma, promedio, totale, media`);

const isPartOfDay = wordList(`am, pm, morning, afternoon, evening, night, bedtime, sote, sotn,
  morgens, abends, morgen, abend, matin, soir, mañana, tarde, noche, mattina, sera`);

export const isLayerWord = wordList('layer, layered, layering, second, third');

export interface Heading {
  /** The roles that the heading may name. */
  roles: readonly Role[];
  /** False where only some of its words name them. */
  whole: boolean;
  /** It names something that the app doesn't keep, such as a price. */
  foreign: boolean;
  unit: Unit | null;
  /** It speaks of how full a container is. */
  level: boolean;
  /** It gives what is gone, not what is left. */
  used: boolean;
  /** The top of a rating's scale, as in "Score (1-10)". */
  scale: number | null;
}

const LONGEST_HEADING = 60;
const SCALE = /(?:\/|of|von|sur|de|su|[01]\s*(?:-|–|to))\s*([3-9]|[12]\d|100)\b/i;
const ROLES_OF_UNIT: Partial<Record<Unit, Role[]>> = {
  ml: ['size'],
  oz: ['size'],
  percent: ['left'],
};
/** As one word among others these say too little: "Fragrance type", "Bottle design". */
const WHOLE_ONLY: readonly Role[] = ['name', 'house', 'format', 'quantity', 'time', 'initial'];
/** "Sprays left" are not ml, and a "Longevity score" is neither hours nor the wear's rating. */
const OTHER_MEASURES: readonly Role[][] = [
  ['sprays', 'left'],
  ['longevity', 'rating'],
];

function wordsOf(text: string): string[] {
  const spaced = text
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
    .replace(/[_#\d]+/g, ' ')
    .replace(/%/g, ' % ');
  return searchTerms(spaced);
}

export function readHeading(original: string): Heading {
  const text = original.length > LONGEST_HEADING ? '' : original.normalize('NFKC');
  const allWords = wordsOf(text);
  const unit = allWords.flatMap(unitsOfWord)[0] ?? null;
  const words = wordsOf(text.replace(/\(.*?\)|\[.*?\]/gs, ' ').replace(SCALE, ' '));
  // A lone letter is a prefix, as in "v_ml".
  const telling = words.filter(
    (word) => !isFillerWord(word) && !unitsOfWord(word).length && !/^[a-z]$/.test(word),
  );
  const isAboutUse = (word: string): boolean =>
    isUsedWord(word) || rolesOfHeading(word).some((role) => role === 'size' || role === 'left');
  const facts = {
    unit,
    level: words.some(isFullnessWord),
    used: allWords.some(isUsedWord) && telling.every(isAboutUse),
    scale: Number(SCALE.exec(text)?.[1]) || null,
  };
  if (facts.used) return { ...facts, roles: ['left'], whole: false, foreign: true };

  const whole = [
    rolesOfHeading(words.filter((word) => !isFillerWord(word)).join(' ') || '-'),
    telling.length ? rolesOfHeading(telling.join(' ')) : ((unit && ROLES_OF_UNIT[unit]) ?? []),
  ].find((roles) => roles.length);
  if (whole) return { ...facts, roles: whole, whole: true, foreign: false };

  // A "Production date" is not when it was bought, nor a "Bottle score" a size.
  const named = telling
    .map((word) => (word === 'bottle' ? [] : rolesOfHeading(word)))
    .flatMap((roles) => (roles.includes('day') ? (['day'] as const) : roles))
    .filter((role) => !WHOLE_ONLY.includes(role));
  // Beside an unknown word a percentage can be of anything: "Alcohol %", "Usage %".
  const partial = named.length || !unit || unit === 'percent' ? named : (ROLES_OF_UNIT[unit] ?? []);
  const foreign =
    allWords.some(isForeignWord) ||
    OTHER_MEASURES.some((pair) => pair.every((role) => partial.includes(role)));
  // "Fragrance notes" are the accords, and "Size left" is not the size.
  const roles = partial.filter((role) => role !== (partial.includes('left') ? 'size' : 'notes'));
  return { ...facts, roles: foreign ? [] : roles, whole: false, foreign };
}

/** "AM" or "Evening scent": such a column holds a wear of its own, not a layer. */
export function namesPartOfDay(heading: string): boolean {
  const words = wordsOf(heading.slice(0, LONGEST_HEADING));
  const fits = (word: string): boolean =>
    isPartOfDay(word) || rolesOfHeading(word).includes('name');
  return words.some(isPartOfDay) && words.every(fits);
}

/** How many different things a row names, if it is read as headings. */
export function headingScore(cells: readonly string[]): number {
  const headings = cells.slice(0, 60).map((cell) => readHeading(cell.trim()));
  // "100 ml" would pass for a heading with a unit.
  const named = headings.filter(({ whole }, column) => whole && !/^\W*\d/.test(cells[column]!));
  const roles = named.map((heading) => heading.roles[0]);
  return new Set(cells.slice(0, 60).some(namesPartOfDay) ? [...roles, 'name'] : roles).size;
}

/** "Owned, Wishlist", "Summer, Winter" or "Dior, Chanel", each above a list of its own. */
export function headsLists(cells: string[] = [], beneath: string[] = []): boolean {
  const heads = cells.filter(Boolean);
  if (new Set(heads).size < 2 || !beneath.length || beneath.some(isWellKnownHouse)) return false;
  return [groupOf, isTagWord, isWellKnownHouse].some((test) => heads.every((head) => test(head)));
}
