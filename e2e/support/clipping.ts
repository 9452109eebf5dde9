import type { Page } from '@playwright/test';

/** The texts and controls that are cut off where no scrolling can bring them into view. */
export function findClipped(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const SLACK = 2;
    const AXES = [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ] as const;

    function isCut(box: DOMRect, parent: Element): boolean {
      return AXES.some(([overflow, start, end]) => {
        // Glyphs may stand a little proud of a tight line.
        const slack = start === 'top' ? Math.max(SLACK, box.height * 0.1) : SLACK;
        for (let frame: Element | null = parent; frame; frame = frame.parentElement) {
          const style = getComputedStyle(frame);
          const mode = style[overflow];
          if (mode === 'visible') continue;
          // An excerpt ends in an ellipsis, and a press shows the whole.
          if (style.webkitLineClamp !== 'none') return false;
          const edges = frame.getBoundingClientRect();
          const scrolls = mode === 'auto' || mode === 'scroll';
          // A scrolling area needs room for at least one control.
          if (scrolls && start === 'top') return edges.height < Math.min(48, frame.scrollHeight);
          // Only a strip that is made for it may scroll sideways.
          if (scrolls && style.overflowY === 'hidden') return false;
          if (box[start] < edges[start] - slack || box[end] > edges[end] + slack) return true;
        }
        return false;
      });
    }

    const isShown = (element: Element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('[inert]');
    const clipped = new Set<string>();
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { parentElement, textContent } = texts.currentNode;
      if (!textContent?.trim() || !isShown(parentElement!)) continue;
      const range = document.createRange();
      range.selectNode(texts.currentNode);
      if ([...range.getClientRects()].some((box) => isCut(box, parentElement!)))
        clipped.add(textContent);
    }
    for (const control of document.querySelectorAll('input, button > svg')) {
      if (isShown(control) && isCut(control.getBoundingClientRect(), control.parentElement!)) {
        clipped.add(control.closest('[aria-label]')?.ariaLabel ?? control.parentElement!.innerText);
      }
    }
    return [...clipped];
  });
}
