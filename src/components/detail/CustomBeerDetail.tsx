import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BeerSummary } from '../../domain/catalog/beer';
import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import { useUserBeer } from '../../hooks/userData/useUserBeers';
import { SPACING } from '../../theme/tokens';
import { PencilIcon } from '../ui/icons';
import { RoundButton } from '../ui/RoundButton';
import { StockCard } from '../stock/StockCard';
import { CustomBeerActions } from './CustomBeerActions';
import { DeletedBeerState } from './DeletedBeerState';
import { DetailHeading } from './DetailHeading';
import { DetailLayout } from './DetailLayout';
import { RatingCard } from './RatingCard';
import { SimilarBeersSection } from './SimilarBeersSection';
import { StatTiles } from './StatTiles';
import { StyleSection } from './StyleSection';

type Props = { routeBeer: BeerSummary; onBack: () => void };

/** Reads only user data: the provider never learns of a custom beer. */
export function CustomBeerDetail({ routeBeer, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { openCustomBeerForm } = useOpenScreen();
  const beer = useUserBeer(routeBeer.id)?.beer;
  // Another detail of this beer, higher in the stack, may have deleted it.
  if (!beer) return <DeletedBeerState onBack={onBack} />;
  const subtitle = [beer.breweryName, beer.style].filter(Boolean).join(' · ');

  return (
    <DetailLayout beer={beer} onBack={onBack}>
      <View style={styles.headingRow}>
        <View style={styles.heading}>
          <DetailHeading
            beer={beer}
            subtitle={subtitle || t('customBeer.badge')}
          />
        </View>
        <RoundButton
          icon={PencilIcon}
          label={t('customBeer.editTitle')}
          onPress={() => openCustomBeerForm({ beer })}
        />
      </View>
      <StatTiles beer={beer} />
      <StockCard beer={beer} />
      <RatingCard beer={beer} />
      <CustomBeerActions beer={beer} onDeleted={onBack} />
      <StyleSection beerStyle={beer.style} />
      <SimilarBeersSection beer={beer} />
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  headingRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
  },
  heading: { flex: 1 },
});
