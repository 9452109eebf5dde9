import { Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { SheetHost } from '@/ui/sheet/sheet-host';
import { SheetWindow } from '@/ui/sheet/sheet-window';

/** Starts the whole app at `url`, on Jest's fake timers. The result also tells the current path. */
export function renderApp(url = '/') {
  return renderRouter('src/app', { initialUrl: url });
}

/** Shows a part alone on a screen, with somewhere for its sheets to go. */
export function renderScreen(part) {
  return renderRouter({
    _layout: () => (
      <SheetHost window={<SheetWindow />}>
        <Slot />
      </SheetHost>
    ),
    index: () => part,
  });
}
