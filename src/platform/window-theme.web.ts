import type { Appearance } from '@/domain/settings';

/** Makes scroll bars, date pickers and the browser's own bar follow the app's appearance. */
export function paintWindow(appearance: Appearance, background: string): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  document.documentElement.style.backgroundColor = background;
  document.body.style.backgroundColor = background;
  for (const meta of document.querySelectorAll('meta[name="theme-color"]')) {
    meta.setAttribute('content', background);
  }
}
