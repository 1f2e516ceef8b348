import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CatalogErrorKind } from '../../api/CatalogError';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useCatalogErrorText } from '../../hooks/catalog/useCatalogErrorText';
import { useIsOffline } from '../../hooks/catalog/useIsOffline';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { CloudOffIcon, RotateCwIcon } from '../ui/icons';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const STAT_TILE_HEIGHT = 64;

type ErrorProps = { kind: CatalogErrorKind; onRetry: () => void };

/** Compact, so that Retry and the beer's name fit on a small phone. */
export function DetailError({ kind, onRetry }: ErrorProps): ReactNode {
  const { t } = useTranslation();
  const { title, message } = useCatalogErrorText(kind);
  const isOffline = useIsOffline();
  useAnnouncement(title);
  return (
    <Card style={styles.error}>
      <View style={styles.explanation}>
        <IconCircle icon={CloudOffIcon} tone="primary" />
        <View style={styles.text}>
          <AppText role="heading" variant="beerName">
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

/** The placeholder for the four stat tiles. */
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
  error: { gap: SPACING.md, padding: SPACING.lg },
  explanation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
});
