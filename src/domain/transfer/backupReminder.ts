import { subDays } from 'date-fns/subDays';

import {
  BACKUP_REMINDER_DELAY_DAYS,
  BACKUP_REMINDER_MIN_BEER_COUNT,
  BACKUP_REMINDER_SNOOZE_DAYS,
} from '../../constants/transfer';
import type { Settings } from '../settings';

/** A stock entry or a note. */
type UserRecord = { beerId: string; createdAt: string; updatedAt: string };

function getTimestampDaysAgo(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString();
}

function hasOverdueChanges(
  records: readonly UserRecord[],
  lastBackup: Settings['lastBackup'],
): boolean {
  const cutoff = getTimestampDaysAgo(BACKUP_REMINDER_DELAY_DAYS);
  const backupTimestamp = lastBackup?.createdAt ?? '';
  if (backupTimestamp > cutoff) return false;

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

/** `records` must hold every stock entry and note. */
export function isBackupReminderDue(
  records: readonly UserRecord[],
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
    hasOverdueChanges(records, lastBackup) &&
    new Set(records.map(record => record.beerId)).size >=
      BACKUP_REMINDER_MIN_BEER_COUNT
  );
}
