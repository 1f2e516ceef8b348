import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StockTotals } from '../../domain/userData/stockFilter';
import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { BookHeartIcon, PlusIcon } from '../ui/icons';
import { RoundButton } from '../ui/RoundButton';
import { TitleBar } from '../ui/TitleBar';

type Props = {
  /** Null while the stock has no entry. */
  totals: StockTotals | null;
  isLoaded: boolean;
};

export function StockTitleBar({ totals, isLoaded }: Props): ReactNode {
  const { t } = useTranslation();
  const { openCustomBeerForm, openMyBeers } = useOpenScreen();
  // The empty state has the same button, with a visible label.
  const isEmptyStateShown = isLoaded && totals === null;
  return (
    <View>
      <TitleBar title={t('tabs.Stock')}>
        <RoundButton
          icon={BookHeartIcon}
          label={t('myBeers.open')}
          onPress={openMyBeers}
        />
        {!isEmptyStateShown && (
          <RoundButton
            icon={PlusIcon}
            label={t('customBeer.addTitle')}
            disabled={!isLoaded}
            onPress={() => openCustomBeerForm()}
          />
        )}
      </TitleBar>
      {totals && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        >
          {t('stock.readyToPour', { count: totals.quantity })}
          {` · ${t('beer.count', { count: totals.entryCounts.on_tap })}`}
        </AppText>
      )}
    </View>
  );
}
