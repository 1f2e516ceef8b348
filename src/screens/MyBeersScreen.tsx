import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../components/ui/AppButton';
import { BeerGrid } from '../components/catalog/BeerGrid';
import { HeartIcon, StarIcon } from '../components/ui/icons';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { StateView } from '../components/beer/StateView';
import { TitleBar } from '../components/ui/TitleBar';
import {
  UnreadableDataNotice,
  UserDataErrorState,
} from '../components/stock/UserDataErrorViews';
import { type MyBeersSegment, useMyBeers } from '../hooks/userData/useMyBeers';
import { useOpenScreen } from '../hooks/ui/useOpenScreen';
import type { RootScreenProps } from '../navigation/routes';

const SEGMENTS: MyBeersSegment[] = ['favorites', 'tasted'];

export function MyBeersScreen({
  navigation,
}: RootScreenProps<'MyBeers'>): ReactNode {
  const { t } = useTranslation();
  const { openBeer } = useOpenScreen();
  const { beersBySegment, status, hasUnreadableData, reload } = useMyBeers();
  const [segment, setSegment] = useState<MyBeersSegment>('favorites');

  const header = (
    <>
      <TitleBar title={t('myBeers.title')} onBack={navigation.goBack} />
      <SegmentedControl
        label={t('myBeers.title')}
        segments={SEGMENTS.map(value => ({
          value,
          label: t(`myBeers.${value}.title`),
          count: status === 'ready' ? beersBySegment[value].length : undefined,
        }))}
        value={segment}
        onChange={setSegment}
      />
      {hasUnreadableData && <UnreadableDataNotice />}
    </>
  );

  const emptyState =
    status === 'ready' ? (
      <StateView
        glassShape="snifter"
        icon={segment === 'favorites' ? HeartIcon : StarIcon}
        title={t(`myBeers.${segment}.emptyTitle`)}
        message={t(`myBeers.${segment}.emptyMessage`)}
      >
        <AppButton
          label={t('common.goToCatalog')}
          onPress={navigation.goBack}
        />
      </StateView>
    ) : status === 'loading' ? null : (
      <UserDataErrorState
        title={t('notes.loadFailed')}
        status={status}
        onRetry={reload}
      />
    );

  return (
    <Screen isFullWidth header={header}>
      <BeerGrid
        beers={beersBySegment[segment]}
        contentKey={segment}
        onBeerPress={openBeer}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
