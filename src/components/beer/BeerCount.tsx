import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText';

export function BeerCount({ count }: { count: number | null }): ReactNode {
  const { t } = useTranslation();
  if (count === null || count === 0) return null;
  return (
    <AppText variant="caption" color="onSurfaceVariant">
      {t('beer.count', { count })}
    </AppText>
  );
}
