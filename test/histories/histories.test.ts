import fc from 'fast-check';

import { trueClocks } from './true-clocks';
import { wildClocks } from './wild-clocks';

test('on up to three devices, every balance after every step is what the facts say', () =>
  fc.assert(trueClocks, { seed: 1, numRuns: 60 }));

test('devices with wild clocks come to agree, and the next Set balance holds', () =>
  fc.assert(wildClocks, { seed: 1, numRuns: 25 }));
