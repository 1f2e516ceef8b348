import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CatalogErrorKind } from '../../api/CatalogError';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useCatalogErrorText } from '../../hooks/catalog/useCatalogErrorText';
import { useIsOffline } from '../../hooks/catalog/useIsOffline';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { SPACING } from '../../theme/tokens';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { CloudOffIcon, RotateCwIcon } from '../ui/icons';

type Props = { kind: CatalogErrorKind; onRetry: () => void };

/** Compact, so that it fits over the image on a small phone. */
export function DetailError({ kind, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { title, message } = useCatalogErrorText(kind);
  const isOffline = useIsOffline();
  const { isShort } = useScreenLayout();
  useAnnouncement(title);
  return (
    <Card style={styles.error}>
      <View style={styles.explanation}>
        {!isShort && <IconCircle icon={CloudOffIcon} tone="primary" />}
        <View style={styles.text}>
          <AppText role="heading" variant="itemTitle">
            {title}
          </AppText>
          <AppText variant="message" color="onSurfaceVariant">
            {isOffline ? t('detail.notSaved') : message}
          </AppText>
        </View>
      </View>
      <AppButton
        label={t('common.retry')}
        icon={RotateCwIcon}
        onPress={onRetry}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  error: { gap: SPACING.sm, padding: SPACING.md },
  explanation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
