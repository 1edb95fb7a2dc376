import { useState } from 'react';

import { createDefinition, findByKey } from '../domain/definition';
import type { Catalogue, Definition, ReportFilter, ReportSource } from '../domain/types';

type SetupSheet =
  | { kind: 'source' | 'dateRange' | 'grouping' | 'columns' | 'filterList' }
  | { kind: 'filter'; filter: ReportFilter };

export interface InitialReport {
  catalogue: Catalogue;
  source: ReportSource;
  definition: Definition;
}

export interface DefinitionEditor extends InitialReport {
  setDefinition: (definition: Definition) => void;
  changeSource: (key: ReportSource['key']) => void;
  sheet: SetupSheet | null;
  setSheet: (sheet: SetupSheet | null) => void;
}

export function useDefinitionEditor(initial: InitialReport): DefinitionEditor {
  const { catalogue } = initial;
  const [source, setSource] = useState(initial.source);
  const [definition, setDefinition] = useState(initial.definition);
  // Returning to a source restores its definition, so that a mistaken tap loses nothing.
  const [definitionsBySource, setDefinitionsBySource] = useState<Record<string, Definition>>({});
  const [sheet, setSheet] = useState<SetupSheet | null>(null);

  function changeSource(key: ReportSource['key']): void {
    const nextSource = findByKey(catalogue.sources, key) ?? source;
    const definitions = { ...definitionsBySource, [source.key]: definition };
    setDefinitionsBySource(definitions);
    setSource(nextSource);
    setDefinition(definitions[nextSource.key] ?? createDefinition(nextSource));
  }

  return { catalogue, source, definition, setDefinition, changeSource, sheet, setSheet };
}
