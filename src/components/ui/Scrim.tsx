import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { usePressGuard } from '../../hooks/ui/usePressGuard';
import { useColors } from '../../theme/themeContext';

type Props = { onPress: () => void; isTransparent?: boolean };

/** Fills its parent behind a sheet, dialog or menu, and closes it on a press. */
export function Scrim({ onPress, isTransparent = false }: Props): ReactNode {
  const { t } = useTranslation();
  const { scrim } = useColors();
  return (
    <Pressable
      role="button"
      aria-label={t('common.close')}
      onPress={usePressGuard(onPress)}
      // Without it, VoiceOver taps the center, where the sheet or dialog is.
      onAccessibilityTap={onPress}
      style={[
        StyleSheet.absoluteFill,
        !isTransparent && { backgroundColor: scrim },
      ]}
    />
  );
}
