import { earlierPage, FIRST_PAGE, laterPage } from './paging';

test('scrolling any distance holds 380 rows at most, skips none, and leads back to the top', () => {
  let page = FIRST_PAGE;
  for (let step = 0; step < 100; step++) {
    const next = laterPage(page);
    expect(next.limit).toBeLessThanOrEqual(380);
    expect(next.offset).toBeLessThan(page.offset + page.limit);
    expect(next.offset + next.limit).toBe(page.offset + page.limit + 120);
    page = next;
  }
  for (let step = 0; step < 100; step++) page = earlierPage(page);
  expect(page).toEqual({ offset: 0, limit: 380 });
});
