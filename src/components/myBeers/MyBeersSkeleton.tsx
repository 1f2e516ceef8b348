import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/tokens';
import { COMPACT_ROW_PADDING, THUMBNAIL_SIZE } from '../beer/CompactBeerRow';
import { GroupedCard } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const ROW_COUNT = 8;

export function MyBeersSkeleton(): ReactNode {
  return (
    <Skeleton>
      <GroupedCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock radius={RADIUS.field} {...THUMBNAIL_SIZE} />
            <View style={styles.lines}>
              <SkeletonBlock width="50%" height={16} />
              <SkeletonBlock width="70%" height={12} />
            </View>
          </View>
        ))}
      </GroupedCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: COMPACT_ROW_PADDING },
  lines: { flex: 1, justifyContent: 'center', gap: SPACING.sm },
});
