/** The rounded rectangle that a full vessel's liquid takes up, in a 28 by 44 box. */
interface Chamber {
  left: number;
  right: number;
  top: number;
  bottom: number;
  shoulder: number;
  heel: number;
}

interface VesselShape {
  outline: string;
  chamber: Chamber;
}

export const vesselShapes = {
  bottle: {
    outline:
      'M7 12H21A6 6 0 0 1 27 18V40A3 3 0 0 1 24 43H4A3 3 0 0 1 1 40V18A6 6 0 0 1 7 12ZM10 1H18A1.5 1.5 0 0 1 19.5 2.5V8A1 1 0 0 1 18.5 9H9.5A1 1 0 0 1 8.5 8V2.5A1.5 1.5 0 0 1 10 1ZM11 9V12M17 9V12',
    chamber: { left: 3.25, right: 24.75, top: 14.25, bottom: 40.75, shoulder: 3.75, heel: 0.75 },
  },
  decant: {
    outline:
      'M9.5 13H18.5A2 2 0 0 1 20.5 15V40A3 3 0 0 1 17.5 43H10.5A3 3 0 0 1 7.5 40V15A2 2 0 0 1 9.5 13ZM9.5 13V9A1 1 0 0 1 10.5 8H17.5A1 1 0 0 1 18.5 9V13M11.5 8V3A1 1 0 0 1 12.5 2H15.5A1 1 0 0 1 16.5 3V8M16.5 4.5H19',
    chamber: { left: 9.75, right: 18.25, top: 15.25, bottom: 40.75, shoulder: 0.5, heel: 0.75 },
  },
  sample: {
    outline:
      'M9 18V38A5 5 0 0 0 19 38V18M9.5 13H18.5A1.5 1.5 0 0 1 20 14.5V17A1 1 0 0 1 19 18H9A1 1 0 0 1 8 17V14.5A1.5 1.5 0 0 1 9.5 13Z',
    chamber: { left: 11.25, right: 16.75, top: 20.25, bottom: 40.75, shoulder: 0.5, heel: 2.75 },
  },
} satisfies Record<string, VesselShape>;

/** A large drawing has a finer outline, so its liquid can come closer to the glass. */
export function widen(chamber: Chamber, by: number): Chamber {
  const { left, right, top, bottom, shoulder, heel } = chamber;
  return {
    left: left - by,
    right: right + by,
    top: top - by,
    bottom: bottom + by,
    shoulder: shoulder + by,
    heel: heel + by,
  };
}

export function levelHeight({ top, bottom }: Chamber, level: number): number {
  return bottom - (bottom - top) * level;
}

/** The chamber cut off at a level. Computing it spares every row a clip path. */
export function liquidPath(chamber: Chamber, level: number): string {
  const { left, right, top, bottom, shoulder, heel } = chamber;
  const surface = levelHeight(chamber, level);
  const wallTop = top + shoulder;
  const wallBottom = bottom - heel;
  const inset = (radius: number, depth: number): number =>
    radius - Math.sqrt(Math.max(0, radius ** 2 - Math.max(0, depth) ** 2));
  const shoulderInset = inset(shoulder, wallTop - surface);
  const heelInset = inset(heel, surface - wallBottom);
  const start = left + shoulderInset + heelInset;
  const arc = (radius: number, x: number, y: number): string =>
    `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  const heelTop = Math.max(surface, wallBottom);
  return [
    `M${start} ${surface}H${right - shoulderInset - heelInset}`,
    surface < wallTop ? arc(shoulder, right, wallTop) : '',
    `V${heelTop}${arc(heel, right - heel, bottom)}H${left + heel}${arc(heel, left + heelInset, heelTop)}`,
    surface < wallTop ? `V${wallTop}${arc(shoulder, start, surface)}` : '',
    'Z',
  ].join('');
}
