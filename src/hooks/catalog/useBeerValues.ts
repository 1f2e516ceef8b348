import { useTranslation } from 'react-i18next';

import type { BeerSummary } from '../../domain/catalog/beer';
import { useFormatters } from '../ui/useFormatters';

type BeerValues = Record<'abv' | 'ibu' | 'srm', string | null>;

/** ABV, IBU and SRM as the locale writes them; null where one is missing. */
export function useBeerValues({ abv, ibu, srm }: BeerSummary): BeerValues {
  const { t } = useTranslation();
  const { formatDecimal, formatInteger } = useFormatters();
  return {
    abv: abv === null ? null : t('beer.percent', { value: formatDecimal(abv) }),
    ibu: ibu === null ? null : formatInteger(ibu),
    srm: srm === null ? null : formatInteger(srm),
  };
}
