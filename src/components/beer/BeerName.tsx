import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';

import { getVintageSuffix, type TitledBeer } from '../../domain/beerTitle';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../ui/AppText';

type Props = Omit<TextProps, 'children'> & {
  beer: TitledBeer;
  variant?: TextVariant;
};

/** The name, then the vintage in the muted color. */
export function BeerName({
  beer,
  variant = 'itemTitle',
  ...textProps
}: Props): ReactNode {
  const vintageSuffix = getVintageSuffix(beer);
  return (
    <AppText variant={variant} {...textProps}>
      {beer.name}
      {vintageSuffix && (
        <AppText variant={variant} color="onSurfaceVariant">
          {vintageSuffix}
        </AppText>
      )}
    </AppText>
  );
}
