// Hermes checks no range in an ISO date: month 19 and 25:61 roll over, where V8 refuses them.
const ISO = /^(\d{4})-(\d+)-(\d+)(?:[T ](\d+):(\d+)(?::(\d+)(\.\d+)?)?(Z|[+-]\d+:\d+)?)?$/;
const strictParse = Date.parse;

function lenientParse(text: string) {
  const strict = strictParse(text);
  const match = Number.isNaN(strict) && ISO.exec(text);
  if (!match) return strict;
  const [year, month, day, hours, minutes, seconds, fraction] = match
    .slice(1, 8)
    .map((digits) => Number(digits ?? 0));
  const parts = [year, month - 1, day, hours, minutes, seconds, fraction * 1000] as const;
  const zone = match[4] ? match[8] : 'Z';
  if (!zone) return new Date(...parts).getTime();
  const [zoneHours, zoneMinutes] = zone === 'Z' ? [0, 0] : zone.slice(1).split(':').map(Number);
  return Date.UTC(...parts) - (zone[0] === '-' ? -1 : 1) * (zoneHours * 60 + zoneMinutes) * 60_000;
}

Date.parse = lenientParse;
globalThis.Date = new Proxy(Date, {
  construct: (target, parts, as) =>
    Reflect.construct(target, typeof parts[0] === 'string' ? [lenientParse(parts[0])] : parts, as),
});
