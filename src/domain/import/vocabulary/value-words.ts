import type { Concentration, ContainerFormat, Status } from '@/domain/model';
import { searchTerms } from '@/domain/text/text';

import { phrasesIn, wordList, wordTable } from './word-table';

export const concentrationsOfWord = wordTable<Concentration>({
  parfum: 'parfum, perfume, pure parfum, pure perfume, profumo, p',
  extrait: `extrait, extrait de parfum, parfum extrait, extract, perfume extract, ext, exdp, xdp,
    extrakt, extracto, estratto, estratto di profumo`,
  edp: 'edp, eau de parfum, eau de perfume, agua de perfume, parfum de toilette, pdt',
  edt: 'edt, eau de toilette, eau de toilet, toilette',
  edc: 'edc, eau de cologne, agua de colonia, acqua di colonia, kölnisch wasser',
  cologne: 'cologne, colonia, cologne intense, cologne absolue',
  oil: `oil, perfume oil, parfum oil, fragrance oil, oil perfume, attar, cpo, öl, parfümöl, duftöl,
    concentrated perfume oil, huile, huile de parfum, huile parfumée, aceite, olio, olio profumato`,
  other: 'other, andere, sonstige, autre, otro, altro',
});

/** Known kinds that the app has no concentration for. They become Other. */
export const isOtherConcentration = wordList(`aftershave, rasierwasser, après rasage, dopobarba,
  body spray, body mist, hair mist, mist, eau fraîche, elixir, solid, solid perfume, absolu`);

export const formatsOfWord = wordTable<ContainerFormat>({
  bottle: `bottle, bottles, full bottle, full bottles, fb, full size, retail, tester, partial, mini,
    miniature, splash, flakon, flacon, flasche, miniatur, bouteille, frasco, botella, flacone,
    bottiglia`,
  decant: `decant, decants, split, travel, travel spray, travel size, atomizer, atomiser,
    rollerball, roll on, purse spray, abfüllung, abfüllungen, taschenzerstäuber, décantation,
    decantado, decantato`,
  sample: `sample, samples, sampled, vial, official sample, carded sample, discovery set, probe, proben,
    pröbchen, échantillon, échantillons, muestra, muestras, campione, campioni, campioncino`,
});

export const statusesOfWord = wordTable<Status>({
  owned: `owned, own, have, have it, i have, in collection, collection, in use, using, active,
    current, keep, open, opened, new, sealed, unopened, backup, in stock, for sale, yes, y, x, true,
    ✓, ✔, vorhanden, besitze ich, habe ich, im besitz, ja, possédé, j’ai, oui, tengo, lo tengo,
    en uso, sí, posseduto, in uso`,
  finished: `finished, empty, empties, emptied, used up, done, depleted, leer, aufgebraucht, fini, terminé,
    vide, terminado, acabado, vacío, finito, vuoto`,
  sold: 'sold, verkauft, vendu, vendido, venduto',
  gifted: 'gifted, given away, gave away, donated, verschenkt, offert, donné, regalado, regalato',
  swapped: 'swapped, traded, exchanged, getauscht, échangé, intercambiado, cambiado, scambiato',
});

/** A format or status that says more than the app's word for it. */
export const saysMore = wordList(
  'tester, mini, miniature, splash, rollerball, sealed, backup, for sale',
);

/** These are plainly not in the collection. */
export const isWishList =
  wordList(`wishlist, want list, to buy, to try, want to try, not owned, wunschliste,
  merkliste, à acheter, liste d’envies, liste de souhaits, lista de deseos, por comprar,
  lista dei desideri, da comprare`);
/** These may not be in it, so the person is asked. */
const isUnsure = wordList('want, wants, wanted, i want, i had, hatte ich, crossed out');

/** The status or format that a sheet's name or a heading stands for: "My samples (12):", "SOLD". */
export function groupOf(title: string): string | undefined {
  if (title.length > 40) return undefined;
  const word = title.replace(/^[\s#*=-]*((my|meine|mes|mis) )?|(\s*\(\d+\))?[\s:?*=-]*$/gi, '');
  const meanings = [...formatsOfWord(word), ...statusesOfWord(word)];
  return word.length > 3 && (meanings.length || isWishList(word) || isUnsure(word))
    ? word
    : undefined;
}

const isHeadingFiller = wordList(
  `my, i, in, or, and, to, up, away, date, list, perfumes, fragrances, scents`,
);

/**
 * The same for what is known to be a heading: "Used up in 2025", "Sample order". One that says more
 * beside a status, as "Sold to Ann" does, is given whole, so that the person is asked.
 */
export function groupIn(heading: string): string | undefined {
  const phrases = phrasesIn(heading).filter(groupOf);
  const isPlain = searchTerms(heading.slice(0, 80)).every(
    (word) => +word || isHeadingFiller(word) || phrases.join(' ').includes(word),
  );
  const [statuses, formats] = [phrases.flatMap(statusesOfWord), phrases.flatMap(formatsOfWord)];
  const isGone = statuses.length > 0 && !statuses.includes('owned');
  // "Owned and sold" and "Bottles and samples" say nothing.
  const format = new Set(formats).size === 1 && (isPlain || formats[0] === 'sample');
  return (
    groupOf(heading) ??
    phrases.find((phrase) => isWishList(phrase) || (isPlain && isUnsure(phrase))) ??
    (isGone ? (isPlain ? statuses[0] : heading) : format ? formats[0] : undefined) ??
    (isPlain && new Set(statuses).size === 1 ? statuses[0] : undefined)
  );
}

/** The share of the container that is left, in percent. */
export const levelsOfWord = wordTable({
  100: 'full, new, sealed, unopened, unused, voll, neu, plein, neuf, lleno, nuevo, pieno, nuovo',
  75: 'three quarters, dreiviertel, trois quarts, tres cuartos, tre quarti',
  50: 'half, half full, half left, halb, halb voll, hälfte, die hälfte, moitié, la moitié, à moitié, mitad, la mitad, medio, metà, a metà',
  25: 'quarter, a quarter, viertel, quart, un quart, cuarto, quarto',
  0: 'empty, finished, used up, leer, vide, vacío, vuoto',
});

/** Words beside an amount that add nothing to it: "20 ml left", "4 sprays", "5 stars". */
export const isLevelWord = wordList(
  'left, full, remaining, voll, übrig, restant, restante, rimasti',
);
export const isUsedWord = wordList(`used, gone, consumed, empty, verbraucht, verbrauch, benutzt,
  utilisé, usado, usato`);
export const isCountWord = wordList(`x, spray, sprays, spritz, spritzes, sprüher, pschitts, spruzzi,
  star, stars, sterne, étoiles, estrellas, stelle, bottle, bottles, pcs`);

/** Written where there is nothing to say, so there is nothing to keep in the notes either. */
export const isPlaceholder = wordList(`unknown, n/a, none, null, nan, tbd, not known, not sure, ?,
  ??, ???, unbekannt, k.a., inconnu, desconocido, sconosciuto`);

/** What a formula that failed shows, in any language: #N/A, #DIV/0!, #WERT!, #¿NOMBRE? */
export function isFormulaError(text: string): boolean {
  return /^#(N\/[AD]|NV|#{2,}|[¡¿]?[A-ZÜ/0]+[!?])$/.test(text);
}

export const isDitto = wordList("ditto, dito, idem, same, same as above, \", ”, „, 〃, ''");
export const isYes = wordList('yes, y, x, true, ✓, ✔, ✅, ja, oui, sí');
export const isNo = wordList('no, n, false, nein, non');
export const isNothingWorn = wordList(
  'nothing, no fragrance, no scent, nichts, rien, nada, niente',
);

export const monthsOfWord = wordTable({
  1: 'january, jan, januar, jänner, janvier, janv, enero, ene, gennaio, gen',
  2: 'february, feb, februar, février, févr, fév, febrero, febbraio',
  3: 'march, mar, märz, mär, mrz, maerz, mars, marzo',
  4: 'april, apr, avril, avr, abril, abr, aprile',
  5: 'may, mai, mayo, maggio, mag',
  6: 'june, jun, juni, juin, junio, giugno, giu',
  7: 'july, jul, juli, juillet, juil, julio, luglio, lug',
  8: 'august, aug, août, agosto, ago',
  9: 'september, sep, sept, septembre, septiembre, settembre, set',
  10: 'october, oct, oktober, okt, octobre, octubre, ottobre, ott',
  11: 'november, nov, novembre, noviembre',
  12: 'december, dec, dezember, dez, décembre, diciembre, dic, dicembre',
});

/** Weekdays and small words, which add nothing to a date. */
export const isDateFiller = wordList(`monday, tuesday, wednesday, thursday, friday, saturday,
  sunday, mon, tue, tues, wed, thu, thur, thurs, fri, sat, sun, montag, dienstag, mittwoch,
  donnerstag, freitag, samstag, sonntag, mo, di, mi, do, fr, sa, so, lundi, mardi, mercredi, jeudi,
  vendredi, samedi, dimanche, lun, mer, jeu, ven, sam, dim, lunes, martes, miércoles, jueves,
  viernes, sábado, domingo, mié, jue, vie, sáb, dom, lunedì, martedì, mercoledì, giovedì, venerdì,
  sabato, domenica, gio, st, nd, rd, th, er, of, the, at, de, del, le, den, um, à, uhr, 年, 月, 日`);

/** Only for telling a house from a name. A house is always stored as the person spelled it. */
export const isWellKnownHouse = wordList(`Acqua di Parma, Afnan, Ajmal, Al Haramain, Amouage,
  Armaf, Armani, Atelier Cologne, Azzaro, BDK, Bond No. 9, Boucheron, Burberry, Bvlgari, Bulgari,
  By Kilian, Byredo, Cacharel, Calvin Klein, Carolina Herrera, Caron, Cartier, Chanel, Chloé,
  Christian Dior, Clinique, Clive Christian, Comme des Garçons, Creed, Davidoff, Dior, Diptyque,
  Dolce & Gabbana, D&G, D.S. & Durga, Elie Saab, Elizabeth Arden, Escentric Molecules,
  Essential Parfums, Estée Lauder, Etat Libre d’Orange, Ex Nihilo, Floris, Frédéric Malle,
  Giorgio Armani, Givenchy, Glossier, Goldfield & Banks, Goutal, Gucci, Guerlain, Hermès,
  Histoires de Parfums, Hugo Boss, Imaginary Authors, Initio, Issey Miyake, Jean Paul Gaultier, JPG,
  Jil Sander, Jimmy Choo, Jo Malone, Jo Malone London, Joop, Juliette Has a Gun, Kayali, Kenzo,
  Kilian, Lacoste, Lalique, Lancôme, Lanvin, L’Artisan Parfumeur, Lattafa, Le Labo, Loewe,
  Louis Vuitton, Lush, Maison Francis Kurkdjian, MFK, Maison Margiela, Mancera, Marc Jacobs,
  Matière Première, Memo Paris, Montale, Montblanc, Moschino, Mugler, Thierry Mugler,
  Narciso Rodriguez, Nasomatto, Nautica, Nina Ricci, Nishane, Ormonde Jayne, Paco Rabanne, Rabanne,
  Parfums de Marly, PDM, Penhaligon’s, Phlur, Prada, Ralph Lauren, Rasasi, Rochas, Roja,
  Roja Parfums, Serge Lutens, Tauer, Tiziana Terenzi, Tom Ford, Valentino, Van Cleef & Arpels,
  Versace, Viktor & Rolf, Xerjoff, Yves Saint Laurent, YSL, Zara, Zoologist`);
