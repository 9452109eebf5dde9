import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { RuleError } from '../rule-error';
import { REFUSALS } from './format';
import { parseObject } from './json';

/** A file's `data` with some of its records, each under the name of its list. */
export interface Portion {
  data: unknown;
  /** How much of the file has been read with it, from 0 to 1. */
  reached: number;
}

const PORTION_BYTES = 100_000;
const [CLOSE, COMMA, OPEN] = [0x7d, 0x2c, 0x7b];

/** The comma of the next `},{`, or the end. */
function nextCut(json: Uint8Array, from: number): number {
  for (let at = json.indexOf(OPEN, from); at >= 0; at = json.indexOf(OPEN, at + 1)) {
    if (json[at - 1] === COMMA && json[at - 2] === CLOSE) return at - 1;
  }
  return json.length;
}

/**
 * Parses compact JSON of the form `{"list":[{…},{…}],…}` a portion at a time, so that neither its
 * text nor its tree is ever held whole. Each is cut between two records, and made valid by opening
 * and closing its list. A cut anywhere else, such as in a note, doesn't parse, and a later is tried.
 */
export function* portionsOf(json: Uint8Array): Generator<Portion> {
  let opening = '';
  for (let start = 0, length = PORTION_BYTES; start < json.length;) {
    const end = nextCut(json, start + length);
    const isLast = end === json.length;
    const text = legacyHookDecode(json.subarray(start, end));
    const data = parseObject(opening + text + (isLast ? '' : ']}'));
    if (!data) {
      if (isLast) throw new RuleError(REFUSALS.damaged);
      length = 2 * (end - start);
      continue;
    }
    yield { data, reached: end / json.length };
    opening = `{${JSON.stringify(Object.keys(data).at(-1))}:[`;
    [start, length] = [end + 1, PORTION_BYTES];
  }
}
