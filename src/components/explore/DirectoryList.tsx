import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { DirectoryKind } from '../../domain/catalog/directory';
import type { Directory } from '../../hooks/catalog/useDirectory';
import {
  type DirectoryEntry,
  useDirectoryRows,
} from '../../hooks/catalog/useDirectoryRows';
import { useScrollingContent } from '../../hooks/ui/useScrollingContent';
import { AppButton } from '../ui/AppButton';
import { CatalogErrorState } from '../catalog/CatalogErrorViews';
import { SearchIcon } from '../ui/icons';
import { KEYBOARD_SCROLL_PROPS } from '../ui/Screen';
import { StateView } from '../beer/StateView';
import { DirectoryRow } from './DirectoryRow';
import { DirectorySkeleton } from './DirectorySkeleton';

type Props = {
  kind: DirectoryKind;
  directory: Directory;
  filterText: string;
  onClearFilter: () => void;
  onEntryPress: (entry: DirectoryEntry) => void;
};

export function DirectoryList({
  kind,
  directory: { items, errorKind, retry },
  filterText,
  onClearFilter,
  onEntryPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const entries = useDirectoryRows(items, filterText);
  const scrollProps = useScrollingContent<FlatList<DirectoryEntry>>();

  function renderEmptyState(): ReactElement {
    if (items === null) {
      return errorKind ? (
        <CatalogErrorState kind={errorKind} onRetry={retry} />
      ) : (
        <DirectorySkeleton kind={kind} />
      );
    }
    const hasFilter = filterText.trim() !== '';
    return (
      <StateView
        glassShape="goblet"
        icon={SearchIcon}
        title={t(`explore.${kind}.noMatch`)}
        message={t(hasFilter ? 'catalog.noSearchMatch' : 'catalog.noBeers')}
      >
        {hasFilter && (
          <AppButton
            variant="tonal"
            label={t('explore.clearFilter')}
            onPress={onClearFilter}
          />
        )}
      </StateView>
    );
  }

  return (
    <FlatList
      data={entries}
      keyExtractor={entry => entry.value}
      renderItem={({ item, index }) => (
        <DirectoryRow
          entry={item}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onPress={onEntryPress}
        />
      )}
      ListEmptyComponent={renderEmptyState()}
      initialNumToRender={8}
      {...scrollProps}
      {...KEYBOARD_SCROLL_PROPS}
    />
  );
}
