import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { filterBySearch } from '../../domain/text';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { NoResultsState } from '../feedback/EmptyState';
import { SearchField } from '../fields/SearchField';
import { Column } from '../layout/Flex';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { SHEET_HEADER_HEIGHT, SheetFrame, type SheetFrameProps } from './SheetFrame';

/** One choice in a picker. */
export function PickerRow({
  isSelected,
  ...props
}: ListRowProps & { isSelected: boolean }): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check-circle" color="primary" />}
      {...props}
    />
  );
}

export interface PickerListProps<Item> {
  items: readonly Item[];
  /** Returns text that has passed through `normalizeSearchText`. Must be a stable function. */
  getSearchText: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  searchLabel?: string;
  searchAccessory?: ReactNode;
  /** Shown when `items` is empty. */
  emptyState?: ReactElement;
}

function SearchableList<Item extends { id: string }>({
  items,
  getSearchText,
  renderRow,
  searchLabel = t('common.search'),
  searchAccessory,
  emptyState,
}: PickerListProps<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => filterBySearch(items, query, getSearchText),
    [items, query, getSearchText],
  );
  return (
    <>
      <Column style={styles.search}>
        {items.length > 0 && (
          <SearchField
            label={searchLabel}
            value={query}
            onChange={setQuery}
            accessory={searchAccessory}
          />
        )}
      </Column>
      <BottomSheetFlatList
        data={matches}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.xs, paddingBottom }}
        ListEmptyComponent={
          items.length > 0 ? <NoResultsState onClear={() => setQuery('')} /> : emptyState
        }
      />
    </>
  );
}

interface Props<Item>
  extends PickerListProps<Item>, Pick<SheetFrameProps, 'title' | 'onClose' | 'accessory'> {
  /** A `BottomBar` that stays visible below the list. */
  footer?: ReactNode;
}

/** A searchable, virtualised list for choosing one of many items. */
export function PickerSheet<Item extends { id: string }>({
  title,
  onClose,
  accessory,
  footer,
  ...listProps
}: Props<Item>): ReactElement {
  return (
    <SheetFrame isFullHeight title={title} onClose={onClose} accessory={accessory}>
      <SearchableList {...listProps} />
      {footer}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.lg,
    paddingTop: SHEET_HEADER_HEIGHT,
    paddingBottom: spacing.sm,
  },
});
