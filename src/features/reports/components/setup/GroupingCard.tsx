import type { ReactElement } from 'react';

import { Card, ChipField, OptionField, PickerField } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { changeChartColumn, findByKey, listAvailableColumns } from '../../domain/definition';
import type { DefinitionEditor } from '../../viewmodels/useDefinitionEditor';
import { CHART_ICONS } from '../appearance';
import { GroupingSheet } from '../sheets/CatalogueSheets';

const CHART_OPTIONS = (['bar', 'line', 'none'] as const).map(value => ({
  value,
  label: t(`reports.chart.kinds.${value}`),
  icon: CHART_ICONS[value],
}));

export function GroupingCard({ editor }: { editor: DefinitionEditor }): ReactElement {
  const { source, definition, setDefinition } = editor;
  const { countColumn } = source;
  const grouping = findByKey(source.groupings, definition.groupBy);
  const valueOptions = [countColumn, ...listAvailableColumns(source, definition)].map(column => ({
    value: column.key,
    label: column.label,
  }));
  return (
    <Card title={t('reports.grouping.heading')} icon="chart-bar">
      <PickerField
        label={t('reports.grouping.label')}
        icon="format-list-group"
        valueText={grouping?.label}
        placeholder={t('reports.grouping.none')}
        hint={grouping ? undefined : t('reports.grouping.hint')}
        renderPicker={closePicker => <GroupingSheet editor={editor} onClose={closePicker} />}
      />
      {grouping && (
        <ChipField
          label={t('reports.chart.label')}
          options={CHART_OPTIONS}
          value={definition.chart}
          onChange={chart => setDefinition({ ...definition, chart })}
        />
      )}
      {grouping && definition.chart !== 'none' && (
        <OptionField
          label={t('reports.chart.value')}
          options={valueOptions}
          value={definition.chartColumn ?? countColumn.key}
          onChange={key =>
            setDefinition(changeChartColumn(definition, key === countColumn.key ? null : key))
          }
        />
      )}
    </Card>
  );
}
