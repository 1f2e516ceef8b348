import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

const MAX_DIALOG_WIDTH = 400;

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called on every way out, including Confirm; unmount the dialog then. */
  onClose: () => void;
};

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function confirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Overlay label={title} onBack={onClose}>
      {/* Paper's Dialog is this Modal with a backdrop label fixed in English. */}
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.container}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="sectionTitle" numberOfLines={4}>
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
          <View style={styles.actions}>
            <AppButton
              variant="text"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onClose}
            />
            <AppButton
              variant="destructive"
              label={confirmLabel}
              onPress={confirm}
            />
          </View>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { alignItems: 'center', padding: SPACING.gutter },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    maxHeight: '100%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.raisedSurface,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginHorizontal: -SPACING.md,
  },
}));
