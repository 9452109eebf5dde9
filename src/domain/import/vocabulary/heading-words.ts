import type { Role } from './roles';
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
export const isFillerWord = wordList(`my, the, of, in, on, out, today, todays, approx, de, du,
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
export const isFullnessWord = wordList(
  'level, fill, full, fullness, füllstand, niveau, nivel, livello',
);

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

export const isPartOfDay =
  wordList(`am, pm, morning, afternoon, evening, night, bedtime, sote, sotn,
  morgens, abends, morgen, abend, matin, soir, mañana, tarde, noche, mattina, sera`);

export const isLayerWord = wordList('layer, layered, layering, second, third');
