import { subDays } from 'date-fns/subDays';

import {
  BACKUP_REMINDER_DELAY_DAYS,
  BACKUP_REMINDER_MIN_BEER_COUNT,
  BACKUP_REMINDER_SNOOZE_DAYS,
} from '../../constants/transfer';
import type { Settings } from '../settings';
import type { UserBeer } from '../userData/userBeer';

function getTimestampDaysAgo(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString();
}

function hasOverdueChanges(
  userBeers: readonly UserBeer[],
  lastBackup: Settings['lastBackup'],
): boolean {
  const cutoff = getTimestampDaysAgo(BACKUP_REMINDER_DELAY_DAYS);
  const backupTimestamp = lastBackup?.createdAt ?? '';
  if (backupTimestamp > cutoff) return false;

  const records = userBeers
    .flatMap(({ entry, note }) => [entry, note])
    .filter(record => record !== undefined);
  const isOverdue = (timestamp: string): boolean =>
    timestamp > backupTimestamp && timestamp <= cutoff;
  // A removal leaves no timestamp, so it counts from the date of the backup.
  const hasRemovals =
    records.filter(record => record.createdAt <= backupTimestamp).length !==
    (lastBackup?.recordCount ?? 0);
  return (
    hasRemovals ||
    records.some(
      record => isOverdue(record.createdAt) || isOverdue(record.updatedAt),
    )
  );
}

/** `userBeers` must hold every stock entry and note. */
export function isBackupReminderDue(
  userBeers: readonly UserBeer[],
  {
    lastBackup,
    backupReminderDismissedAt,
  }: Pick<Settings, 'lastBackup' | 'backupReminderDismissedAt'>,
): boolean {
  const isSnoozed =
    backupReminderDismissedAt !== null &&
    backupReminderDismissedAt >
      getTimestampDaysAgo(BACKUP_REMINDER_SNOOZE_DAYS);
  return (
    !isSnoozed &&
    userBeers.length >= BACKUP_REMINDER_MIN_BEER_COUNT &&
    hasOverdueChanges(userBeers, lastBackup)
  );
}
