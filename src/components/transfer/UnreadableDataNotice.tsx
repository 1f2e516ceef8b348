import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/settings/useSettings';
import { useStartImport } from '../../hooks/transfer/useStartImport';
import { useFileExport } from '../../hooks/transfer/useFileExport';
import { SPACING } from '../../theme/tokens';
import { TriangleAlertIcon } from '../ui/icons';
import { Notice } from '../ui/Notice';

/** Renders nothing unless `watchUnreadableData` has turned the notice on. */
export function UnreadableDataNotice(): ReactNode {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const startImport = useStartImport();
  const { progressText, saveFile } = useFileExport('backup');
  if (!settings.isUnreadableNoticeVisible) return null;
  return (
    <View style={styles.container}>
      <Notice
        icon={TriangleAlertIcon}
        message={t('userData.unreadable')}
        actions={[
          { label: t('import.title'), onPress: startImport },
          {
            label: progressText ?? t('transfer.backup.action'),
            onPress: saveFile,
          },
        ]}
        dismissAction={{
          label: t('transfer.dismissNotice'),
          onPress: () => changeSettings({ isUnreadableNoticeVisible: false }),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: SPACING.sm } });
