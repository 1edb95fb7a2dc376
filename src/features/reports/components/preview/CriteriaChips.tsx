import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { spacing } from '../../../../shared/theme';
import { findByKey } from '../../domain/definition';
import { formatDateRange } from '../../domain/formatReport';
import { useActiveFilters } from '../../viewmodels/useActiveFilters';
import type { DefinitionEditor } from '../../viewmodels/useDefinitionEditor';

/** Summarises the set-up above the preview. Each chip opens the sheet that changes it. */
export function CriteriaChips({ editor }: { editor: DefinitionEditor }): ReactElement {
  const { catalogue, source, definition, setSheet } = editor;
  const activeFilters = useActiveFilters(editor);
  const grouping = findByKey(source.groupings, definition.groupBy);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="database-outline"
        label={source.label}
        onPress={() => setSheet({ kind: 'source' })}
      />
      <Chip
        icon="calendar-range-outline"
        label={formatDateRange(catalogue, definition.dateRange)}
        onPress={() => setSheet({ kind: 'dateRange' })}
      />
      {activeFilters.map(({ filter, valueText }) => {
        const description = `${filter.label}: ${valueText}`;
        return (
          <Chip
            key={filter.key}
            icon="filter-variant"
            aria-label={description}
            label={filter.input === 'choices' ? valueText : description}
            onPress={() => setSheet({ kind: 'filter', filter })}
          />
        );
      })}
      {grouping && (
        <Chip
          icon="format-list-group"
          label={t('reports.grouping.chip', { grouping: grouping.label.toLowerCase() })}
          onPress={() => setSheet({ kind: 'grouping' })}
        />
      )}
      <Chip
        icon="plus"
        label={t('reports.filters.add')}
        onPress={() => setSheet({ kind: 'filterList' })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
