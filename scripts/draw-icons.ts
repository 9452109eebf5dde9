import { chromium } from '@playwright/test';
import { launchOptions } from './browser';

interface Inks {
  line: string;
  liquid: string;
}

const AMBER_GROUND = '#80480F';
const ON_AMBER: Inks = { line: '#F7F3EC', liquid: '#E5B36E' };
const ON_PAPER: Inks = { line: '#655B51', liquid: '#B0701F' };
const ON_DARK: Inks = { line: '#F2EBE0', liquid: '#C98F3F' };
const ONE_INK: Inks = { line: '#FFFFFF', liquid: '#FFFFFF' };

interface Picture {
  file: string;
  pixels: number;
  inks: Inks;
  /** The bottle's share of the picture's height. */
  height: number;
  ground?: string;
  rounded?: boolean;
}

const amber = { inks: ON_AMBER, ground: AMBER_GROUND };

// Android's launchers and launch screen, and maskable web icons, may crop to a circle.
const PICTURES: Picture[] = [
  { file: 'assets/icon.png', pixels: 1024, height: 0.66, ...amber },
  { file: 'assets/icon-dark.png', pixels: 1024, height: 0.66, inks: ON_DARK },
  { file: 'assets/adaptive-icon.png', pixels: 1024, height: 0.45, inks: ON_AMBER },
  { file: 'assets/monochrome-icon.png', pixels: 1024, height: 0.45, inks: ONE_INK },
  { file: 'assets/launch.png', pixels: 768, height: 0.7, inks: ON_PAPER },
  { file: 'assets/launch-dark.png', pixels: 768, height: 0.7, inks: ON_DARK },
  { file: 'public/icons/favicon.png', pixels: 64, height: 0.78, rounded: true, ...amber },
  { file: 'public/icons/apple-touch-icon.png', pixels: 180, height: 0.66, ...amber },
  { file: 'public/icons/icon-192.png', pixels: 192, height: 0.66, rounded: true, ...amber },
  { file: 'public/icons/icon-512.png', pixels: 512, height: 0.66, rounded: true, ...amber },
  { file: 'public/icons/maskable-512.png', pixels: 512, height: 0.56, ...amber },
];

/** The collection's bottle, in a box of 28 by 44, with an apothecary's marks up its side. */
function bottle({ line, liquid }: Inks): string {
  return `
    <mask id="marks">
      <rect width="28" height="44" fill="white"/>
      <path d="M20.5 28.2H26M22.2 32.4H26M20.5 36.6H26" stroke="black" stroke-linecap="round"/>
    </mask>
    <path d="M3.25 24H24.75V39.75a1 1 0 0 1-1 1H4.25a1 1 0 0 1-1-1Z" fill="${liquid}" mask="url(#marks)"/>
    <g fill="none" stroke="${line}" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round">
      <path d="M7 12H21a6 6 0 0 1 6 6V40a3 3 0 0 1-3 3H4a3 3 0 0 1-3-3V18a6 6 0 0 1 6-6Z"/>
      <rect x="8.5" y="1" width="11" height="7.5" rx="1.5" fill="${line}"/>
      <path d="M11 9V12M17 9V12"/>
      <path d="M20.9 19.8H24.2" stroke-width="1"/>
    </g>`;
}

function drawing({ inks, height, ground = 'none', rounded }: Picture): string {
  return `<body style="margin: 0"><svg viewBox="0 0 100 100" style="display: block">
    <rect width="100" height="100" rx="${rounded ? 22 : 0}" fill="${ground}"/>
    <g transform="translate(50 49) scale(${(100 * height) / 44}) translate(-14 -22)">${bottle(inks)}</g>
  </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  for (const picture of PICTURES) {
    await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
    await page.setContent(drawing(picture));
    await page.screenshot({ path: picture.file, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
