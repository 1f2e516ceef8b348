import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenLayout } from '../hooks/useScreenLayout';
import { AppText } from './AppText';

/** Left out with large text, where the name beside it needs the room. */
export function BeerCount({ count }: { count: number | null }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useScreenLayout();
  if (count === null || count === 0 || isLargeText) return null;
  return (
    <AppText variant="caption" color="onSurfaceVariant">
      {t('beer.count', { count })}
    </AppText>
  );
}
