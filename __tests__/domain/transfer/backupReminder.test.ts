import { subDays } from 'date-fns/subDays';

import { isBackupReminderDue } from '../../../src/domain/transfer/backupReminder';
import { buildNote, buildStockEntry } from '../../support/builders';

function getTimestamp(daysAgo) {
  return subDays(new Date(), daysAgo).toISOString();
}

/** Every age is in days. `noteAge` adds a note on the first beer. */
function checkIsDue({
  beerCount = 10,
  createdAge = 200,
  updatedAge = createdAge,
  noteAge,
  backupAge,
  recordCount = beerCount,
  dismissalAge,
}) {
  const entries = Array.from({ length: beerCount }, (_, index) =>
    buildStockEntry({
      beerId: `b${index + 1}`,
      createdAt: getTimestamp(createdAge),
      updatedAt: getTimestamp(updatedAge),
    }),
  );
  const notes = (noteAge ? [getTimestamp(noteAge)] : []).map(timestamp => ({
    ...buildNote({ rating: 4 }),
    createdAt: timestamp,
    updatedAt: timestamp,
  }));
  return isBackupReminderDue([...entries, ...notes], {
    lastBackup: backupAge
      ? { createdAt: getTimestamp(backupAge), recordCount }
      : null,
    backupReminderDismissedAt: dismissalAge ? getTimestamp(dismissalAge) : null,
  });
}

describe('isBackupReminderDue', () => {
  test.each([
    ['ten beers added 30 days ago', { createdAge: 30 }],
    ['old beers changed today', { updatedAge: 0 }],
    [
      'a change 30 days ago, after the backup',
      { updatedAge: 30, backupAge: 60 },
    ],
    ['a note 30 days ago, after the backup', { noteAge: 30, backupAge: 60 }],
    ['a removal after an old backup', { backupAge: 30, recordCount: 11 }],
    ['a dismissal 90 days ago', { dismissalAge: 90 }],
  ])('is true with %s', (_description, options) => {
    expect(checkIsDue(options)).toBe(true);
  });

  test.each([
    ['nine beers', { beerCount: 9 }],
    ['nine beers, one with a note', { beerCount: 9, noteAge: 200 }],
    ['beers added 29 days ago', { createdAge: 29 }],
    ['no change since an old backup', { backupAge: 100 }],
    ['a change 29 days ago', { updatedAge: 29, backupAge: 60 }],
    ['a removal after a recent backup', { backupAge: 29, recordCount: 11 }],
    ['a dismissal 89 days ago', { dismissalAge: 89 }],
  ])('is false with %s', (_description, options) => {
    expect(checkIsDue(options)).toBe(false);
  });
});
