import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CatalogErrorKind } from '../../api/CatalogError';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useCatalogErrorText } from '../../hooks/catalog/useCatalogErrorText';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { CloudOffIcon, RotateCwIcon } from '../ui/icons';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const STAT_TILE_HEIGHT = 64;

type ErrorProps = { kind: CatalogErrorKind; onRetry: () => void };

export function DetailError({ kind, onRetry }: ErrorProps): ReactNode {
  const { t } = useTranslation();
  const { title } = useCatalogErrorText(kind);
  useAnnouncement(title);
  return (
    <Card style={styles.error}>
      <IconCircle icon={CloudOffIcon} tone="primary" />
      <AppText role="heading" variant="sectionTitle" style={styles.text}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {t('detail.notSaved')}
      </AppText>
      <AppButton
        label={t('common.retry')}
        icon={RotateCwIcon}
        onPress={onRetry}
        style={styles.retryButton}
      />
    </Card>
  );
}

/** Stands for the four stat tiles. */
export function StatTilesSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.tiles}>
      {[1, 2, 3, 4].map(key => (
        <SkeletonBlock
          key={key}
          width="23%"
          height={STAT_TILE_HEIGHT}
          radius={RADIUS.tile}
        />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  text: { textAlign: 'center' },
  retryButton: { marginTop: SPACING.sm },
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
});
