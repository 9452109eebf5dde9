import type { Formatter } from '@/domain/formatter';
import { FORMATS, type Amount } from '@/domain/model';
import type { CollectionCounts } from '@/store/fragrances/collection';

const TEN_ML = 1000;

/** A total needs no hundredths: "4,821 ml", though "1.40 ml". */
export function roundVolume(volume: Amount, format: Formatter): string {
  if (volume < TEN_ML || format.unit !== 'ml') return format.volume(volume);
  return `${format.number(volume / 100, 0)} ml`;
}

/** "68 bottles · 51 decants · 4,821 ml" for what is owned, or "2 of 171 fragrances · 80 ml". */
export function totalsText(counts: CollectionCounts, narrowed: boolean, format: Formatter): string {
  const { all, matching, owned, volume } = counts;
  const formats = FORMATS.filter((each) => owned[each] > 0);
  const share = matching === all ? '' : `${format.number(matching)} of `;
  const parts =
    narrowed || formats.length === 0
      ? [share + format.count(all, 'fragrance')]
      : formats.map((each) => format.count(owned[each], each));
  return [...parts, ...(volume > 0 ? [roundVolume(volume, format)] : [])].join(' · ');
}
