import { newRecords } from './records';

/** Chergui in a bottle and a decant, with 23 wears between them, among namesakes and partners. */
export function cherguiJournal() {
  const { records, add, wear } = newRecords();
  const chergui = add('Serge Lutens', 'Chergui', {
    size: 5000,
    initialAmount: null,
    color: 'amber',
    acquiredOn: '2022-07-18',
    tags: ['winter', 'tobacco', 'evening'],
  });
  const decant = add('Serge Lutens', 'Chergui', { format: 'decant', size: 500, color: 'amber' });
  const grandSoir = add('Maison Francis Kurkdjian', 'Grand Soir', { size: 7000 });
  const molecule = add('Escentric Molecules', 'Molecule 01');
  const prada = add('Prada', 'L’Homme');
  const ysl = add('Yves Saint Laurent', 'L’Homme');
  const notes = [
    'Hay and honey over warm amber. Still on my scarf the next morning.',
    'Drier in the cold; more tobacco than sugar.',
    'Four sprays is too much for a heated room. Two next time, under the jumper.',
    ...Array.from({ length: 20 }, (_, index) => `Impression number ${index + 4}.`),
  ];
  for (let index = 22; index >= 3; index--) {
    const partner = index % 4 === 0 ? grandSoir : index % 7 === 0 ? molecule : null;
    const sprays = { [index === 9 ? decant : chergui]: 18, ...(partner && { [partner]: 2 }) };
    wear(index * 4, sprays, { rating: 4 + (index % 2), notes: notes[index] });
  }
  wear(11, { [chergui]: 4 }, { rating: 3, longevityHours: 8, occasion: 'Work', notes: notes[2] });
  wear(6, { [ysl]: 4 }, { rating: 3, occasion: 'Work' });
  wear(4, { [decant]: 3 }, { rating: 4, longevityHours: 7, occasion: 'Casual', notes: notes[1] });
  wear(
    2,
    { [prada]: 5 },
    {
      rating: 4,
      notes: `Pencil shavings for an hour. ${'Then a soft, milky iris that stays close to the cuff. '.repeat(6)}Leather at last.`,
    },
  );
  wear(
    1,
    { [chergui]: 4, [grandSoir]: 2 },
    { rating: 5, longevityHours: 9, occasion: 'Evening', notes: notes[0] },
  );
  return { records, notes, chergui, decant, grandSoir, prada };
}
