/** The searchable lists of a source's columns, groupings and filters. */
import type { ReactElement } from 'react';

import { ListRow, PickerRow, PickerSheet } from '../../../../shared/components';
import { RecordPickerSheet } from '../../../../shared/components/records/RecordPickerSheet';
import { normalizeSearchText } from '../../../../shared/domain/text';
import { t } from '../../../../shared/i18n';
import {
  changeColumns,
  changeGrouping,
  findByKey,
  listAvailableColumns,
  listVisibleColumns,
} from '../../domain/definition';
import type { DefinitionEditor } from '../../viewmodels/useDefinitionEditor';
import { MultiPickerSheet } from './MultiPickerSheet';

interface Props {
  editor: DefinitionEditor;
  onClose: () => void;
}

function toPickerItem<Entry extends { key: string }>(entry: Entry): Entry & { id: string } {
  return { ...entry, id: entry.key };
}

function getSearchText({ label }: { label: string }): string {
  return normalizeSearchText(label);
}

export function ColumnsSheet({ editor, onClose }: Props): ReactElement {
  const { source, definition, setDefinition } = editor;
  return (
    <MultiPickerSheet
      title={t('reports.columns.heading')}
      items={listAvailableColumns(source, definition).map(toPickerItem)}
      getSearchText={getSearchText}
      getRowText={column => ({ title: column.label })}
      value={listVisibleColumns(source, definition).map(column => column.key)}
      onChange={keys => setDefinition(changeColumns(source, definition, keys))}
      onClose={onClose}
    />
  );
}

export function GroupingSheet({ editor, onClose }: Props): ReactElement {
  const { source, definition, setDefinition } = editor;
  const noGrouping = { key: 'none', label: t('reports.grouping.none') };
  return (
    <RecordPickerSheet
      title={t('reports.grouping.label')}
      items={[noGrouping, ...source.groupings].map(toPickerItem)}
      getSearchText={getSearchText}
      renderRow={(grouping, selection) => <PickerRow {...selection} title={grouping.label} />}
      value={definition.groupBy ?? noGrouping.key}
      onChange={key => setDefinition(changeGrouping(definition, findByKey(source.groupings, key)))}
      onClose={onClose}
    />
  );
}

export function FilterListSheet({ editor, onClose }: Props): ReactElement {
  return (
    <PickerSheet
      title={t('reports.filters.add')}
      items={editor.source.filters.map(toPickerItem)}
      getSearchText={getSearchText}
      renderRow={filter => (
        <ListRow
          hasChevron
          title={filter.label}
          onPress={() => editor.setSheet({ kind: 'filter', filter })}
        />
      )}
      onClose={onClose}
    />
  );
}
