import { each, paced } from '@/lib/work';

import { takingTurns } from './turns';

test('long work lets other tasks run, and shows how far it is', async () => {
  let clock = 0;
  const now = jest.spyOn(Date, 'now').mockImplementation(() => clock);
  let done = 0;
  let doneAtOtherTask;
  function* work() {
    yield 0.5;
    yield* each(Array(5000).fill(0), () => (clock = ++done / 10));
    return done;
  }
  const show = jest.fn();
  setTimeout(() => (doneAtOtherTask = done), 0);
  expect(await paced(work(), takingTurns(show))).toBe(5000);
  now.mockRestore();
  expect(doneAtOtherTask).toBe(200);
  expect(show.mock.calls).toEqual(Array(5).fill([0.5]));
});
