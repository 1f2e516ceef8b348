import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { MIN_CARD_WIDTH } from '../../constants/layout';
import type { BeerSummary } from '../../domain/catalog/beer';
import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { useSimilarBeers } from '../../hooks/catalog/useSimilarBeers';
import { SPACING } from '../../theme/tokens';
import { BeerCard } from '../catalog/BeerCard';
import { DetailSection } from './DetailSection';

const LARGE_TEXT_CARD_WIDTH = 240;

export function SimilarBeersSection({
  beer,
}: {
  beer: BeerSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { openBeer } = useOpenScreen();
  const { isLargeText } = useScreenLayout();
  const similarBeers = useSimilarBeers(beer);
  if (similarBeers.length === 0) return null;
  const width = isLargeText ? LARGE_TEXT_CARD_WIDTH : MIN_CARD_WIDTH;
  return (
    <DetailSection title={t('detail.similarBeers')}>
      <FlatList
        horizontal
        testID="similar-beers"
        data={similarBeers}
        renderItem={({ item }) => (
          <BeerCard beer={item} width={width} onPress={openBeer} />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.cards}
      />
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  // The row scrolls under the gutters, to the edges of the screen.
  row: { marginHorizontal: -SPACING.gutter },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});
