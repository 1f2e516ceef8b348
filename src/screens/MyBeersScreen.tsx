import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MyBeersControls } from '../components/myBeers/MyBeersControls';
import { MyBeersEmptyState } from '../components/myBeers/MyBeersEmptyState';
import { MyBeersList } from '../components/myBeers/MyBeersList';
import { UserDataErrorNotice } from '../components/beer/UserDataErrorViews';
import { PlusIcon } from '../components/ui/icons';
import { RoundButton } from '../components/ui/RoundButton';
import { Screen } from '../components/ui/Screen';
import { TitleBar } from '../components/ui/TitleBar';
import { collapseWhitespace } from '../domain/text';
import { useOpenScreen } from '../hooks/ui/useOpenScreen';
import { useMyBeers } from '../hooks/userData/useMyBeers';
import type { RootScreenProps } from '../navigation/routes';

export function MyBeersScreen({
  navigation,
  route,
}: RootScreenProps<'MyBeers'>): ReactNode {
  const { t } = useTranslation();
  const { openBeer, openCustomBeerForm } = useOpenScreen();
  const myBeers = useMyBeers(route.params);

  const header = (
    <>
      <TitleBar title={t('myBeers.title')} onBack={navigation.goBack}>
        <RoundButton
          icon={PlusIcon}
          label={t('myBeers.add')}
          onPress={() => openCustomBeerForm({ mode: 'tasted' })}
        />
      </TitleBar>
      <MyBeersControls myBeers={myBeers} />
      {myBeers.hasStockError && myBeers.noteStatus === 'ready' && (
        <UserDataErrorNotice
          title={t('stock.loadFailed')}
          onRetry={myBeers.retryLoading}
        />
      )}
    </>
  );

  const emptyState = (
    <MyBeersEmptyState
      myBeers={myBeers}
      onAddBeer={() =>
        openCustomBeerForm({
          mode: 'tasted',
          name: collapseWhitespace(myBeers.query.searchText),
        })
      }
      onOpenCatalog={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
    />
  );

  return (
    <Screen avoidsKeyboard header={header}>
      <MyBeersList
        myBeers={myBeers}
        emptyState={emptyState}
        onBeerPress={openBeer}
      />
    </Screen>
  );
}
