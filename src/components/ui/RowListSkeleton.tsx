import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { GroupedCard } from './Card';
import { Skeleton, SkeletonBlock } from './Skeleton';

const ROW_COUNT = 8;

type Props = {
  image: { width: number; height: number; radius: number };
  rowPadding: number;
};

/** The placeholder for a grouped card whose rows have an image and two lines. */
export function RowListSkeleton({ image, rowPadding }: Props): ReactNode {
  return (
    <Skeleton>
      <GroupedCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={[styles.row, { padding: rowPadding }]}>
            <SkeletonBlock {...image} />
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
  row: { flexDirection: 'row', gap: SPACING.md },
  lines: { flex: 1, justifyContent: 'center', gap: SPACING.sm },
});
