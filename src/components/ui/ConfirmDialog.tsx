import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

const MAX_DIALOG_WIDTH = 400;

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called on every dismissal, including Confirm; unmount the dialog then. */
  onClose: () => void;
};

/** Requests confirmation of a destructive action. */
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
  const { top, bottom } = useSafeAreaInsets();

  function confirmAndClose(): void {
    onClose();
    onConfirm();
  }

  return (
    <Overlay label={title} onBack={onClose}>
      <Scrim onPress={onClose} />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.container, { marginTop: top, marginBottom: bottom }]}
      >
        {/* Not Paper's Dialog, whose outer view ignores `maxWidth` on iOS. */}
        <View style={styles.dialog}>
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
                onPress={confirmAndClose}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    flexShrink: 1,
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
