import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogErrorNotice } from '../components/catalog/CatalogErrorViews';
import { DirectoryList } from '../components/explore/DirectoryList';
import { WifiOffIcon } from '../components/ui/icons';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { TitleBar } from '../components/ui/TitleBar';
import type { DirectoryKind } from '../domain/catalog/directory';
import { useDirectory } from '../hooks/catalog/useDirectory';
import { useIsOffline } from '../hooks/catalog/useIsOffline';
import { useOpenScreen } from '../hooks/ui/useOpenScreen';

const KINDS: DirectoryKind[] = ['styles', 'breweries'];

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const { openFilteredList } = useOpenScreen();
  const isOffline = useIsOffline();
  const [kind, setKind] = useState<DirectoryKind>('styles');
  const [filterText, setFilterText] = useState('');
  const styleDirectory = useDirectory('styles');
  const breweryDirectory = useDirectory('breweries');
  const directory = kind === 'styles' ? styleDirectory : breweryDirectory;

  function changeKind(newKind: DirectoryKind): void {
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
      {directory.items && isOffline && (
        <Notice icon={WifiOffIcon} message={t(`explore.${kind}.offline`)} />
      )}
      {directory.items && directory.errorKind && (
        <CatalogErrorNotice
          kind={directory.errorKind}
          onRetry={directory.retry}
        />
      )}
    </>
  );

  return (
    <Screen avoidsKeyboard header={header}>
      <DirectoryList
        key={kind}
        kind={kind}
        directory={directory}
        filterText={filterText}
        onClearFilter={() => setFilterText('')}
        onEntryPress={openFilteredList}
      />
    </Screen>
  );
}
