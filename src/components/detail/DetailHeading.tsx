import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getBeerTitle } from '../../domain/beerTitle';
import type { BeerSummary } from '../../domain/catalog/beer';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { BeerName } from '../beer/BeerName';
import { AppText } from '../ui/AppText';

/** A longer title would fill a narrow screen at the full size. */
const LONG_TITLE_LENGTH = 30;

type Props = {
  beer: BeerSummary;
  subtitle: string | null;
  children?: ReactNode;
};

export function DetailHeading({ beer, subtitle, children }: Props): ReactNode {
  const { isNarrow } = useScreenLayout();
  const isLongTitle = getBeerTitle(beer).length > LONG_TITLE_LENGTH;
  return (
    <View>
      <BeerName
        role="heading"
        variant={isNarrow && isLongTitle ? 'sectionTitle' : 'screenTitle'}
        beer={beer}
      />
      {subtitle !== null && (
        <AppText color="onSurfaceVariant">{subtitle}</AppText>
      )}
      {children}
    </View>
  );
}
