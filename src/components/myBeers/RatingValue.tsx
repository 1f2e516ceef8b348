import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { StarIcon } from '../ui/icons';

/** A star and a formatted rating. */
export function RatingValue({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.rating}>
      <Icon icon={StarIcon} color="primary" size="small" isFilled />
      <AppText variant="chip">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
