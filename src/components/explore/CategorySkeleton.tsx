import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryKind } from '../../domain/catalog/category';
import { RADIUS, SPACING } from '../../theme/tokens';
import { GroupedCard } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { AVATAR_SIZE, ROW_PADDING } from './CategoryRow';

const ROW_COUNT = 7;

export function CategorySkeleton({ kind }: { kind: CategoryKind }): ReactNode {
  return (
    <Skeleton>
      <GroupedCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock
              width={AVATAR_SIZE}
              height={AVATAR_SIZE}
              radius={kind === 'styles' ? RADIUS.field : RADIUS.full}
            />
            <View style={styles.lines}>
              <SkeletonBlock width="45%" height={16} />
              <SkeletonBlock width="65%" height={12} />
            </View>
          </View>
        ))}
      </GroupedCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: ROW_PADDING },
  lines: { flex: 1, justifyContent: 'center', gap: SPACING.sm },
});
