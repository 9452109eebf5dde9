import { wordList, wordTable } from './word-table';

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
