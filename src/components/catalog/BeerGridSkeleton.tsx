import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_IMAGE_ASPECT_RATIO } from '../../constants/layout';
import { GRID_GAP, useGridLayout } from '../../hooks/catalog/useGridLayout';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export const BeerGridSkeleton = memo(function BeerGridSkeleton(): ReactNode {
  const { columnCount, cardWidth, screenRowCount } = useGridLayout();
  const imageHeight = (cardWidth - 2 * BORDER_WIDTH) / CARD_IMAGE_ASPECT_RATIO;
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: screenRowCount * columnCount }, (_, index) => (
        <Card key={index} style={{ width: Math.floor(cardWidth) }}>
          <SkeletonBlock height={imageHeight} radius={0} />
          <View style={styles.body}>
            <SkeletonBlock width="80%" height={18} />
            <SkeletonBlock width="55%" height={14} />
            <View style={styles.badges}>
              <SkeletonBlock width="48%" height={24} />
              <SkeletonBlock width="36%" height={24} />
            </View>
          </View>
        </Card>
      ))}
    </Skeleton>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  body: { gap: SPACING.sm, padding: SPACING.md },
  badges: { flexDirection: 'row', gap: SPACING.xs },
});
