import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';

import { sortBy } from '../../../shared/domain/collections';
import {
  filterBySearch,
  getNaturalSortKey,
  normalizeSearchText,
} from '../../../shared/domain/text';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppSelector } from '../../../shared/store/hooks';
import type { RootState } from '../../../shared/store/store';
import { findByKey } from '../domain/definition';
import { formatDateRange } from '../domain/formatReport';
import type { Catalogue, Definition, NamedDefinition } from '../domain/types';
import { type CatalogueState, useCatalogue } from './useCatalogue';

export interface ReportListItem {
  /** A template's id or a starter's key. */
  id: string;
  section: 'templates' | 'starters';
  definition: NamedDefinition;
  description: string;
}

interface ReportsViewModel extends CatalogueState {
  items: readonly ReportListItem[];
  hasTemplates: boolean;
  query: string;
  setQuery: (query: string) => void;
}

const selectTemplatesByName = createSelector(
  [(state: RootState) => state.replica.tables.templates],
  templates => sortBy(templates.values(), template => getNaturalSortKey(template.name)),
);

function describeTemplate(catalogue: Catalogue, { source, dateRange }: Definition): string {
  return joinDetails(
    findByKey(catalogue.sources, source)?.label,
    formatDateRange(catalogue, dateRange),
  );
}

function getSearchText({ definition, description }: ReportListItem): string {
  return normalizeSearchText(`${definition.name} ${description}`);
}

export function useReportsViewModel(): ReportsViewModel {
  const { catalogue, catalogueQuery } = useCatalogue();
  const templates = useAppSelector(selectTemplatesByName);
  const [query, setQuery] = useState('');
  const templateItems = templates.map<ReportListItem>(template => ({
    id: template.id,
    section: 'templates',
    definition: template,
    description: catalogue ? describeTemplate(catalogue, template) : '',
  }));
  const starterItems = (catalogue?.starters ?? []).map<ReportListItem>(({ key, ...starter }) => ({
    ...starter,
    id: key,
    section: 'starters',
  }));
  return {
    catalogue,
    catalogueQuery,
    items: filterBySearch([...templateItems, ...starterItems], query, getSearchText),
    hasTemplates: templates.length > 0,
    query,
    setQuery,
  };
}
