import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useStores } from '../../context/appContext';
import { getCurrentTimestamp } from '../../domain/timestamp';
import { isBackupReminderDue } from '../../domain/transfer/backupReminder';
import { useSettings } from '../settings/useSettings';

type BackupReminder = { isVisible: boolean; dismissReminder: () => void };

/**
 * Evaluated when the screen gains focus, and after a backup or a dismissal.
 * It has no subscription to stock or notes, so neither a stock action nor the
 * end of loading visits the notes or moves the rows below the reminder.
 */
export function useBackupReminder(): BackupReminder {
  const { stockStore, noteStore } = useStores();
  const { settings, changeSettings } = useSettings();
  const { lastBackup, backupReminderDismissedAt } = settings;

  const checkIsDue = useCallback(() => {
    const stock = stockStore.getState();
    const notes = noteStore.getState();
    return (
      stock.status === 'ready' &&
      notes.status === 'ready' &&
      isBackupReminderDue(
        [...stock.entries.values(), ...notes.entries.values()],
        { lastBackup, backupReminderDismissedAt },
      )
    );
  }, [backupReminderDismissedAt, lastBackup, noteStore, stockStore]);
  const [isDue, setIsDue] = useState(checkIsDue);
  useFocusEffect(useCallback(() => setIsDue(checkIsDue()), [checkIsDue]));

  return {
    // The notice about unreadable data offers a backup too.
    isVisible: isDue && !settings.isUnreadableNoticeVisible,
    dismissReminder: () =>
      changeSettings({ backupReminderDismissedAt: getCurrentTimestamp() }),
  };
}
