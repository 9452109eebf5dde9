import fc from 'fast-check';

import { createOracle } from '@test/balance-oracle';
import { openDevice } from '@test/device';
import { balances, expectConsistent, expectEntriesKept } from '@test/invariants';
import { anyStep, runStep } from '@test/random-commands';

const numRuns = Number(process.env.HISTORIES ?? 60);

test(
  'any sequence of commands keeps the invariants and gives the balances that the oracle expects',
  async () => {
    const history = fc.asyncProperty(
      fc.array(anyStep, { size: 'max', maxLength: 45 }),
      async (steps) => {
        const device = await openDevice({ seed: 1 });
        const oracle = createOracle();
        let before = await device.data();
        for (const step of [{ type: 'add', size: 10000, rate: 100 }, ...steps]) {
          const accepted = await runStep(device, step, before);
          const after = await device.data();
          if (accepted) oracle.apply(step, before, after, device.clock.now);
          else expect(after).toEqual(before);

          expectConsistent(after);
          expectEntriesKept(before, after);
          expect(balances(after)).toEqual(oracle.balances());
          if (step.type === 'editNotes') expect(balances(after)).toEqual(balances(before));
          before = after;
        }
        for (const [id, balance] of Object.entries(oracle.balances())) {
          expect(await device.balance(id)).toBe(balance);
        }
        await device.store.close();
      },
    );
    await fc.assert(history, { seed: 20270106, numRuns });
  },
  numRuns * 1000,
);
