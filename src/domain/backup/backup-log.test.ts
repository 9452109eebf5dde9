import { DAY } from '../time/days';
import { afterBackup, afterDismissal, readBackupLog, reminderReason } from './backup-log';

const start = 100 * DAY;
const withChanges = (changes) => readBackupLog({ changes, unsavedSince: start });

test('storage that may be erased brings the reminder after three days, and again three later', () => {
  const log = withChanges(1);
  expect(reminderReason(log, start + 2 * DAY, true)).toBeNull();
  expect(reminderReason(log, start + 3 * DAY, true)).toBe('storage');
  expect(reminderReason(log, start + 3 * DAY, false)).toBeNull();
  const dismissed = afterDismissal(log, start + 3 * DAY);
  expect(reminderReason(dismissed, start + 5 * DAY, true)).toBeNull();
  expect(reminderReason(dismissed, start + 6 * DAY, true)).toBe('storage');
});

test('a long first sitting is warned at once, since the next visit may come too late', () => {
  expect(reminderReason(withChanges(9), start, true)).toBeNull();
  const log = withChanges(10);
  expect(reminderReason(log, start, true)).toBe('storage');
  expect(reminderReason(afterDismissal(log, start), start, true)).toBeNull();
  const saved = afterBackup(log, { takenAt: start, changes: 10 });
  expect(reminderReason({ ...saved, changes: 30 }, start, true)).toBeNull();
});
