import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findStyleFamily } from '../../domain/catalog/styleGuide';
import type { CategoryEntry } from '../../hooks/catalog/useCategoryRows';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { GroupedCardCell } from '../ui/Card';
import { GlassPanel } from '../beer/GlassPanel';
import { Icon } from '../ui/Icon';
import { ChevronRightIcon } from '../ui/icons';
import { Touchable } from '../ui/Touchable';
import { BreweryMonogram } from './BreweryMonogram';

export const AVATAR_SIZE = 56;
export const ROW_PADDING = SPACING.sm + 2;

type Props = {
  entry: CategoryEntry;
  isFirst: boolean;
  isLast: boolean;
  onPress: (entry: CategoryEntry) => void;
};

export const CategoryRow = memo(function CategoryRow({
  entry,
  isFirst,
  isLast,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isVeryNarrow } = useScreenLayout();
  const { type, name, beerCount } = entry;
  const family = type === 'style' ? findStyleFamily(name) : undefined;
  const caption = family ? t(`styleGuide.${family.id}.summary`) : entry.country;
  const countText =
    beerCount === null ? null : t('beer.count', { count: beerCount });
  const countLabel = countText !== null && (
    <AppText variant="caption" color="onSurfaceVariant">
      {countText}
    </AppText>
  );
  return (
    <GroupedCardCell isFirst={isFirst} isLast={isLast}>
      <Touchable
        testID="category-row"
        aria-label={[name, caption, countText].filter(Boolean).join(', ')}
        onPress={() => onPress(entry)}
        style={styles.row}
      >
        {type === 'style' ? (
          <GlassPanel
            beerStyle={name}
            srm={null}
            glassHeight={AVATAR_SIZE - SPACING.sm}
            style={styles.glass}
          />
        ) : (
          <BreweryMonogram name={name} size={AVATAR_SIZE} />
        )}
        <View style={styles.lines}>
          <AppText variant="itemTitle" numberOfLines={2}>
            {name}
          </AppText>
          {caption !== null && (
            <AppText variant="caption" color="onSurfaceVariant">
              {caption}
            </AppText>
          )}
          {isVeryNarrow && countLabel}
        </View>
        <View style={styles.trailing}>
          {!isVeryNarrow && countLabel}
          <Icon
            icon={ChevronRightIcon}
            color="onSurfaceVariant"
            size="medium"
          />
        </View>
      </Touchable>
    </GroupedCardCell>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: ROW_PADDING,
  },
  glass: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADIUS.field,
  },
  lines: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
