/** A scent's liquid. Each has a contrast of 3 on every ground: for graphics, never for text. */
const lightTints = {
  amber: '#B0701F',
  straw: '#9A8034',
  vetiver: '#687B4B',
  verdigris: '#518880',
  marine: '#547594',
  iris: '#8A78A3',
  rose: '#B66E70',
  garnet: '#8E3F50',
  cognac: '#94532F',
  smoke: '#77716D',
};

export type Tint = keyof typeof lightTints;

const darkTints: Record<Tint, string> = {
  amber: '#D39A48',
  straw: '#D8C486',
  vetiver: '#9BAD78',
  verdigris: '#7FB3A9',
  marine: '#86A5C2',
  iris: '#AFA1CB',
  rose: '#DFA8A6',
  garnet: '#BE6A7B',
  cognac: '#C27E56',
  smoke: '#A8A29D',
};

const light = {
  page: '#F7F3EC',
  surface: '#FFFDF9',
  selected: '#EFE5D5',
  ink: '#211C18',
  secondary: '#655B51',
  accent: '#80480F',
  danger: '#A32C2C',
  // Liquid and outline have the contrast that graphics need, but not enough for text.
  liquid: '#B0701F',
  outline: '#867A6D',
  hairline: '#E5DCCE',
  border: '#D8CDBC',
  scrim: 'rgba(33, 28, 24, 0.42)',
  shadow: 'rgba(74, 44, 12, 0.2)',
};

export type Colors = typeof light;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  page: '#151210',
  surface: '#211D19',
  selected: '#33291E',
  ink: '#F2EBE0',
  secondary: '#B3A798',
  accent: '#E5B36E',
  danger: '#F2968C',
  liquid: '#C98F3F',
  outline: '#8A7E70',
  hairline: '#2F2923',
  border: '#453C33',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const palettes: Record<Scheme, Colors> = { light, dark };
export const tints: Record<Scheme, Record<Tint, string>> = { light: lightTints, dark: darkTints };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, input: 12, group: 16, card: 20, pill: 24 } as const;

/** Heights are minimums, so that large text can grow them. */
export const size = {
  touch: 48,
  chip: 36,
  collectionRow: 65,
  logRow: 68,
  ledgerRow: 48,
  floatingRoom: 80,
  listPane: 360,
  sheet: 560,
  readable: 640,
  wide: 840,
} as const;
