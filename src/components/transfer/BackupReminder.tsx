import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackupReminder } from '../../hooks/transfer/useBackupReminder';
import { useFileExport } from '../../hooks/transfer/useFileExport';
import { SPACING } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { DownloadIcon, XIcon } from '../ui/icons';
import { RoundButton } from '../ui/RoundButton';
import { Touchable } from '../ui/Touchable';

/** Renders nothing unless a backup is due. */
export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { isVisible, dismissReminder } = useBackupReminder();
  const { progressText, saveFile } = useFileExport('backup');
  if (!isVisible) return null;
  return (
    <View style={styles.line}>
      <Touchable onPress={saveFile} style={styles.saveButton}>
        <Icon icon={DownloadIcon} color="primary" size="medium" />
        <AppText
          variant="chip"
          color="primary"
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          style={styles.label}
        >
          {progressText ?? t('transfer.reminder')}
        </AppText>
      </Touchable>
      <RoundButton
        icon={XIcon}
        tone="plain"
        label={t('transfer.dismissReminder')}
        onPress={dismissReminder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  saveButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  label: { flex: 1 },
});
