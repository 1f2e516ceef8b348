import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BeerSummary } from '../../domain/catalog/beer';
import { useBeerDetail } from '../../hooks/catalog/useBeerDetail';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { CloudOffIcon, TriangleAlertIcon } from '../ui/icons';
import { StockCard } from '../stock/StockCard';
import { BrewingSection } from './BrewingSection';
import { DetailHeading, DetailLinks } from './DetailHeading';
import { DetailLayout } from './DetailLayout';
import { DetailSection } from './DetailSection';
import { DetailError, StatTilesSkeleton } from './DetailStates';
import { FoodPairingsSection } from './FoodPairingsSection';
import { NotesSection } from './NotesSection';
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
  // Without a record, an absent brewery or style is unknown, not missing.
  const hasLinks = (beer ?? summary.breweryName ?? summary.style) !== null;
  const hasValues = (summary.abv ?? summary.ibu ?? summary.srm) !== null;

  function renderStats(): ReactNode {
    if (beer || isDelisted) return <StatTiles beer={summary} />;
    if (errorKind) return hasValues && <StatTiles beer={summary} />;
    return <StatTilesSkeleton />;
  }

  return (
    <DetailLayout beer={summary} onBack={onBack}>
      {errorKind && <DetailError kind={errorKind} onRetry={retryRequest} />}
      {isDelisted && (
        <Badge
          tone="error"
          icon={TriangleAlertIcon}
          label={t('beer.delisted')}
        />
      )}
      {beer && isSavedCopy && (
        <Badge
          icon={CloudOffIcon}
          label={t('detail.savedCopy', { date: formatDate(beer.cachedAt) })}
        />
      )}
      <DetailHeading name={summary.name} subtitle={beer?.tagline ?? null}>
        {hasLinks && <DetailLinks beer={summary} />}
      </DetailHeading>
      {renderStats()}
      <StockCard beer={summary} canAdd={beer !== null || isDelisted} />
      {beer && (
        <>
          <DetailSection title={t('detail.description')}>
            {beer.description && <AppText>{beer.description}</AppText>}
          </DetailSection>
          <FoodPairingsSection foodPairings={beer.foodPairings} />
          <StyleSection beerStyle={beer.style} />
          <ServingSection beer={beer} />
          <BrewingSection beer={beer} />
        </>
      )}
      <NotesSection beer={summary} />
      {beer && <SimilarBeersSection beer={beer} />}
    </DetailLayout>
  );
}
