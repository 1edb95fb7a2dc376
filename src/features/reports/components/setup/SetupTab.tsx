import type { ReactElement } from 'react';
import { ScrollViewContainer } from 'react-native-reorderable-list';

import {
  Card,
  ChipField,
  PickerField,
  ScrollContent,
  Typography,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { formatDateRange } from '../../domain/formatReport';
import type { DefinitionEditor } from '../../viewmodels/useDefinitionEditor';
import { listSourceOptions } from '../appearance';
import { DateRangeSheet } from '../sheets/DateRangeSheet';
import { ColumnsCard } from './ColumnsCard';
import { FiltersCard } from './FiltersCard';
import { GroupingCard } from './GroupingCard';

export function SetupTab({ editor }: { editor: DefinitionEditor }): ReactElement {
  const { catalogue, definition, changeSource } = editor;
  return (
    <ScrollContent ScrollComponent={ScrollViewContainer}>
      <Card title={t('reports.source.heading')} icon="database-outline">
        <ChipField
          label={t('reports.source.label')}
          options={listSourceOptions(catalogue)}
          value={definition.source}
          onChange={changeSource}
        />
        <PickerField
          label={t('reports.dateRange.label')}
          icon="calendar-range-outline"
          valueText={formatDateRange(catalogue, definition.dateRange)}
          renderPicker={closePicker => <DateRangeSheet editor={editor} onClose={closePicker} />}
        />
      </Card>
      <FiltersCard editor={editor} />
      <GroupingCard editor={editor} />
      <ColumnsCard editor={editor} />
      <Typography variant="caption" color="textSecondary" isCentered>
        {t('reports.export.limits', catalogue.limits)}
      </Typography>
    </ScrollContent>
  );
}
