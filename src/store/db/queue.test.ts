import { createQueue } from './queue';

test('reads overlap, and a write runs alone after those asked for before it, even if they fail', async () => {
  const queue = createQueue();
  const events = [];
  const job = (name, ms) => async () => {
    events.push(`${name} starts`);
    await new Promise((resolve) => setTimeout(resolve, ms));
    events.push(`${name} ends`);
    throw new Error(name);
  };
  await Promise.allSettled([
    queue.shared(job('slow read', 20)),
    queue.shared(job('quick read', 1)),
    queue.exclusive(job('write', 1)),
    queue.shared(job('later read', 1)),
  ]);
  expect(events).toEqual([
    'slow read starts',
    'quick read starts',
    'quick read ends',
    'slow read ends',
    'write starts',
    'write ends',
    'later read starts',
    'later read ends',
  ]);
});
