import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogErrorNotice } from '../components/catalog/CatalogErrorViews';
import { CategoryList } from '../components/explore/CategoryList';
import { WifiOffIcon } from '../components/ui/icons';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { TitleBar } from '../components/ui/TitleBar';
import type { CategoryKind } from '../domain/catalog/category';
import { useCategories } from '../hooks/catalog/useCategories';
import { useIsOffline } from '../hooks/catalog/useIsOffline';
import { useOpenScreen } from '../hooks/ui/useOpenScreen';

const KINDS: CategoryKind[] = ['styles', 'breweries'];

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const { openFilteredList } = useOpenScreen();
  const isOffline = useIsOffline();
  const [kind, setKind] = useState<CategoryKind>('styles');
  const [filterText, setFilterText] = useState('');
  const categories = useCategories(kind);

  function changeKind(newKind: CategoryKind): void {
    setKind(newKind);
    setFilterText('');
  }

  const header = (
    <>
      <TitleBar title={t('tabs.Explore')} />
      <SegmentedControl
        label={t('tabs.Explore')}
        segments={KINDS.map(value => ({
          value,
          label: t(`explore.${value}.title`),
        }))}
        value={kind}
        onChange={changeKind}
      />
      <SearchField
        label={t(`explore.${kind}.filter`)}
        value={filterText}
        onChangeText={setFilterText}
      />
      {categories.items && isOffline && (
        <Notice icon={WifiOffIcon} message={t(`explore.${kind}.offline`)} />
      )}
      {categories.items && categories.errorKind && (
        <CatalogErrorNotice
          kind={categories.errorKind}
          onRetry={categories.retryRequest}
        />
      )}
    </>
  );

  return (
    <Screen avoidsKeyboard header={header}>
      <CategoryList
        key={kind}
        kind={kind}
        categories={categories}
        filterText={filterText}
        onClearFilter={() => setFilterText('')}
        onEntryPress={openFilteredList}
      />
    </Screen>
  );
}
