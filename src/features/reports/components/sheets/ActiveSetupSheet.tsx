import type { ReactElement } from 'react';

import { OptionSheet } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { changeFilter } from '../../domain/definition';
import type { DefinitionEditor } from '../../viewmodels/useDefinitionEditor';
import { listSourceOptions } from '../appearance';
import { ColumnsSheet, FilterListSheet, GroupingSheet } from './CatalogueSheets';
import { DateRangeSheet } from './DateRangeSheet';
import { FilterSheet } from './FilterSheet';

/** Renders the sheet that `editor.sheet` names. */
export function ActiveSetupSheet({ editor }: { editor: DefinitionEditor }): ReactElement | null {
  const { catalogue, definition, setDefinition, changeSource, sheet, setSheet } = editor;
  const closeSheet = (): void => setSheet(null);
  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'source':
      return (
        <OptionSheet
          title={t('reports.source.label')}
          options={listSourceOptions(catalogue)}
          value={definition.source}
          onChange={changeSource}
          onClose={closeSheet}
        />
      );
    case 'dateRange':
      return <DateRangeSheet editor={editor} onClose={closeSheet} />;
    case 'grouping':
      return <GroupingSheet editor={editor} onClose={closeSheet} />;
    case 'columns':
      return <ColumnsSheet editor={editor} onClose={closeSheet} />;
    case 'filterList':
      return <FilterListSheet editor={editor} onClose={closeSheet} />;
    case 'filter':
      return (
        <FilterSheet
          filter={sheet.filter}
          value={definition.filter[sheet.filter.key]}
          onChange={value => setDefinition(changeFilter(definition, sheet.filter.key, value))}
          onClose={closeSheet}
        />
      );
  }
}
