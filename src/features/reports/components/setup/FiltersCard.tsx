import type { ReactElement } from 'react';

import {
  Column,
  IconButton,
  ListRow,
  Row,
  RowCard,
  TextButton,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { changeFilter } from '../../domain/definition';
import { useActiveFilters } from '../../viewmodels/useActiveFilters';
import type { DefinitionEditor } from '../../viewmodels/useDefinitionEditor';
import { CardNote } from './CardNote';

export function FiltersCard({ editor }: { editor: DefinitionEditor }): ReactElement {
  const { definition, setDefinition, setSheet } = editor;
  const activeFilters = useActiveFilters(editor);
  return (
    <RowCard
      title={t('reports.filters.heading')}
      icon="filter-variant"
      summary={activeFilters.length === 0 && <CardNote text={t('reports.filters.empty')} />}
      accessory={
        <TextButton
          label={t('reports.filters.add')}
          onPress={() => setSheet({ kind: 'filterList' })}
        />
      }
    >
      {activeFilters.map(({ filter, valueText }) => (
        <Row key={filter.key}>
          <Column fill>
            <ListRow
              aria-label={`${filter.label}: ${valueText}`}
              title={filter.label}
              subtitle={valueText}
              onPress={() => setSheet({ kind: 'filter', filter })}
            />
          </Column>
          <IconButton
            icon="close"
            label={t('reports.filters.remove', { label: filter.label })}
            onPress={() => setDefinition(changeFilter(definition, filter.key, null))}
          />
        </Row>
      ))}
    </RowCard>
  );
}
