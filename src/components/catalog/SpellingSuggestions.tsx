import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BeerSummary } from '../../domain/catalog/beer';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { ChevronRightIcon } from '../ui/icons';

type Props = {
  beers: readonly BeerSummary[];
  onBeerPress: (beer: BeerSummary) => void;
};

export function SpellingSuggestions({ beers, onBeerPress }: Props): ReactNode {
  const { t } = useTranslation();
  if (beers.length === 0) return null;
  return (
    <View style={styles.suggestions}>
      <AppText color="onSurfaceVariant" style={styles.prompt}>
        {t('search.didYouMean')}
      </AppText>
      <View style={styles.chips}>
        {beers.map(beer => (
          <Chip
            key={beer.id}
            label={beer.name}
            aria-label={t('search.didYouMeanName', { name: beer.name })}
            trailing={<Icon icon={ChevronRightIcon} size="small" />}
            onPress={() => onBeerPress(beer)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: -SPACING.md,
    marginBottom: SPACING.sm,
  },
  prompt: { textAlign: 'center' },
  chips: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
