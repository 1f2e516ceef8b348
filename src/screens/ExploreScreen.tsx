import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogErrorNotice } from '../components/CatalogErrorViews';
import { DirectoryList } from '../components/explore/DirectoryList';
import { WifiOffIcon } from '../components/icons';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { SegmentedControl } from '../components/SegmentedControl';
import { TitleBar } from '../components/TitleBar';
import type { DirectoryKind } from '../domain/catalog/directory';
import { useDirectory } from '../hooks/useDirectory';
import { useIsOffline } from '../hooks/useIsOffline';
import { useOpenScreen } from '../hooks/useOpenScreen';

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
