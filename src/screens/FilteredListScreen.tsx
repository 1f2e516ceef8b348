import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../components/ui/AppButton';
import { BeerListNotice } from '../components/catalog/BeerListNotice';
import { PagedBeerGrid } from '../components/catalog/PagedBeerGrid';
import { SearchIcon } from '../components/ui/icons';
import { Screen } from '../components/ui/Screen';
import { StateView } from '../components/beer/StateView';
import { StyleSummary } from '../components/beer/StyleSummary';
import { BeerCount } from '../components/beer/BeerCount';
import { TitleBar } from '../components/ui/TitleBar';
import { createQuery } from '../domain/catalog/catalogQuery';
import { findStyleFamily } from '../domain/catalog/styleGuide';
import { useBeerList } from '../hooks/catalog/useBeerList';
import { useBeerListStore } from '../hooks/catalog/useBeerListStore';
import { useOpenScreen } from '../hooks/ui/useOpenScreen';
import type { RootScreenProps } from '../navigation/routes';

export function FilteredListScreen({
  navigation,
  route,
}: RootScreenProps<'FilteredList'>): ReactNode {
  const { t } = useTranslation();
  const { openBeer } = useOpenScreen();
  const { type, value, name } = route.params;
  const query = useMemo(() => createQuery(type, value), [type, value]);
  const list = useBeerList(useBeerListStore(query));
  const family = type === 'style' ? findStyleFamily(name) : undefined;

  const header = (
    <>
      <TitleBar
        title={name}
        onBack={navigation.goBack}
        caption={<BeerCount count={list.totalCount} />}
      />
      <BeerListNotice list={list} />
    </>
  );

  return (
    <Screen isFullWidth header={header}>
      <PagedBeerGrid
        list={list}
        header={family && <StyleSummary family={family} />}
        onBeerPress={openBeer}
        noMatchState={
          <StateView
            glassShape="pint"
            icon={SearchIcon}
            title={t('catalog.noMatch')}
            message={t('catalog.noBeers')}
          >
            <AppButton
              variant="tonal"
              label={t('catalog.keepBrowsing')}
              onPress={navigation.goBack}
            />
          </StateView>
        }
      />
    </Screen>
  );
}
