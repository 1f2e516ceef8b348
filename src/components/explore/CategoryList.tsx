import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { CategoryKind } from '../../domain/catalog/category';
import type { CategoryState } from '../../hooks/catalog/useCategories';
import {
  type CategoryEntry,
  useCategoryRows,
} from '../../hooks/catalog/useCategoryRows';
import { useScrollingContent } from '../../hooks/ui/useScrollingContent';
import { RADIUS } from '../../theme/tokens';
import { AppButton } from '../ui/AppButton';
import { CatalogErrorState } from '../catalog/CatalogErrorViews';
import { SearchIcon } from '../ui/icons';
import { RowListSkeleton } from '../ui/RowListSkeleton';
import { KEYBOARD_SCROLL_PROPS } from '../ui/Screen';
import { StateView } from '../beer/StateView';
import { AVATAR_SIZE, CategoryRow, ROW_PADDING } from './CategoryRow';

type Props = {
  kind: CategoryKind;
  categories: CategoryState;
  filterText: string;
  onClearFilter: () => void;
  onEntryPress: (entry: CategoryEntry) => void;
};

export function CategoryList({
  kind,
  categories: { items, errorKind, retryRequest },
  filterText,
  onClearFilter,
  onEntryPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const entries = useCategoryRows(items, filterText);
  const { ref, contentContainerStyle } =
    useScrollingContent<FlatList<CategoryEntry>>();

  const previousFilterText = useRef(filterText);
  useEffect(() => {
    if (filterText === previousFilterText.current) return;
    previousFilterText.current = filterText;
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterText, ref]);

  function renderEmptyState(): ReactElement {
    if (items === null) {
      return errorKind ? (
        <CatalogErrorState kind={errorKind} onRetry={retryRequest} />
      ) : (
        <RowListSkeleton
          image={{
            width: AVATAR_SIZE,
            height: AVATAR_SIZE,
            radius: kind === 'styles' ? RADIUS.field : RADIUS.full,
          }}
          rowPadding={ROW_PADDING}
        />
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
      ref={ref}
      data={entries}
      keyExtractor={entry => entry.value}
      renderItem={({ item, index }) => (
        <CategoryRow
          entry={item}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onPress={onEntryPress}
        />
      )}
      ListEmptyComponent={renderEmptyState()}
      contentContainerStyle={contentContainerStyle}
      {...KEYBOARD_SCROLL_PROPS}
    />
  );
}
