import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BeerSummary } from '../../domain/catalog/beer';
import { useBeerDetail } from '../../hooks/catalog/useBeerDetail';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { CloudOffIcon, TriangleAlertIcon } from '../ui/icons';
import { StockCard } from '../stock/StockCard';
import { BrewingSection } from './BrewingSection';
import { DetailHeading } from './DetailHeading';
import { DetailLayout } from './DetailLayout';
import { DetailLinks } from './DetailLinks';
import { DetailSection } from './DetailSection';
import { DetailError } from './DetailError';
import { FoodPairingsSection } from './FoodPairingsSection';
import { RatingCard } from './RatingCard';
import { ServingSection } from './ServingSection';
import { SimilarBeersSection } from './SimilarBeersSection';
import { StatTiles } from './StatTiles';
import { StyleSection } from './StyleSection';

type Props = { routeBeer: BeerSummary; onBack: () => void };

export function CatalogBeerDetail({ routeBeer, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { summary, beer, errorKind, isDelisted, isSavedCopy, retryRequest } =
    useBeerDetail(routeBeer);
  // A tagline that arrives later goes below the cards, which it would move.
  const [hasInitialTagline] = useState(Boolean(beer?.tagline));
  const tagline = beer?.tagline ?? null;

  const banner = (
    <>
      {errorKind && <DetailError kind={errorKind} onRetry={retryRequest} />}
      {isDelisted && (
        <Badge
          tone="error"
          icon={TriangleAlertIcon}
          label={t('beer.delisted')}
          style={styles.badge}
        />
      )}
      {beer && isSavedCopy && (
        <Badge
          icon={CloudOffIcon}
          label={t('detail.savedCopy', { date: formatDate(beer.cachedAt) })}
          style={styles.badge}
        />
      )}
    </>
  );

  return (
    <DetailLayout beer={summary} banner={banner} onBack={onBack}>
      <DetailHeading
        beer={summary}
        subtitle={hasInitialTagline ? tagline : null}
      >
        <DetailLinks beer={summary} hasRecord={beer !== null} />
      </DetailHeading>
      <StatTiles
        beer={summary}
        isLoading={!beer && !isDelisted && !errorKind}
      />
      <StockCard beer={summary} />
      <RatingCard beer={summary} />
      {beer && (
        <>
          {!hasInitialTagline && tagline && (
            <AppText color="onSurfaceVariant">{tagline}</AppText>
          )}
          <DetailSection title={t('detail.description')}>
            {beer.description && <AppText>{beer.description}</AppText>}
          </DetailSection>
          <FoodPairingsSection foodPairings={beer.foodPairings} />
          <StyleSection beerStyle={beer.style} />
          <ServingSection beer={beer} />
          <BrewingSection beer={beer} />
          <SimilarBeersSection beer={beer} />
        </>
      )}
    </DetailLayout>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
