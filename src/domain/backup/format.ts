import type { Bytes } from '@/lib/bytes';

import { RuleError } from '../rule-error';

export const BACKUP_FORMAT = 'fragrance-ledger-backup';
export const BACKUP_VERSION = 3;
export const MAX_BACKUP_BYTES = 200_000_000;

/** Lower-case hex of the SHA-256. */
export type Sha256 = (bytes: Bytes) => Promise<string>;

export const REFUSALS = {
  damaged: 'Backup is damaged or altered; nothing was changed.',
  empty: 'This file is empty, so there is nothing to restore. Nothing was changed.',
  foreign:
    'This file is not a Fragrance Wear Log backup. To bring in a spreadsheet or a list, use Import. Nothing was changed.',
  newer:
    'This backup was made by a newer version of the app. Update the app, then restore it. Nothing was changed.',
  tooLarge: 'This file is over 200 MB, which is more than a backup can be. Nothing was changed.',
};

/** Records that contradict each other or the field rules. `detail` names the first one found. */
export class InconsistentData extends RuleError {
  readonly detail: string;

  constructor(record: string, fault: string) {
    const detail = `${record}: ${fault}`;
    super(
      `This backup passes its checksum, but its records are inconsistent. ${detail} Nothing was changed.`,
    );
    this.detail = detail;
  }
}
