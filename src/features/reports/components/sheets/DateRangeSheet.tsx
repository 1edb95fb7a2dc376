import type { ReactElement } from 'react';

import {
  Button,
  ChipField,
  DatePickerField,
  type Option,
  Row,
  Sheet,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useAppSelector } from '../../../../shared/store/hooks';
import { selectToday } from '../../../../shared/store/selectors/session';
import {
  ALL_DATES,
  changeEndDate,
  changePeriod,
  changeStartDate,
  getPeriod,
  type Period,
} from '../../domain/dateRange';
import type { DateRange } from '../../domain/types';
import type { DefinitionEditor } from '../../viewmodels/useDefinitionEditor';

interface Props {
  editor: DefinitionEditor;
  onClose: () => void;
}

export function DateRangeSheet({ editor, onClose }: Props): ReactElement {
  const { catalogue, source, definition, setDefinition } = editor;
  const today = useAppSelector(selectToday);
  const range = definition.dateRange ?? ALL_DATES;
  const setRange = (dateRange: DateRange): void => setDefinition({ ...definition, dateRange });
  const periodOptions: Option<Period>[] = [
    { value: 'all', label: t('reports.dateRange.all') },
    ...catalogue.relativeRanges,
    { value: 'fixed', label: t('reports.dateRange.fixed'), icon: 'calendar-outline' },
  ];
  return (
    <Sheet
      title={t('reports.dateRange.label')}
      footer={<Button label={t('reports.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ChipField
        label={t('reports.dateRange.period')}
        options={periodOptions}
        value={getPeriod(range)}
        onChange={period => setRange(changePeriod(range, period, today))}
      />
      {getPeriod(range) === 'fixed' && (
        <Row align="flex-start">
          <DatePickerField
            fill
            label={t('reports.dateRange.start')}
            value={range.startDate}
            onChange={date => setRange(changeStartDate(range, date))}
          />
          <DatePickerField
            fill
            label={t('reports.dateRange.end')}
            value={range.endDate}
            onChange={date => setRange(changeEndDate(range, date))}
          />
        </Row>
      )}
      <ChipField
        label={t('reports.dateRange.field')}
        options={source.dateFields.map(({ key, label }) => ({ value: key, label }))}
        value={range.field ?? source.dateFields[0]?.key ?? ''}
        onChange={field => setRange({ ...range, field })}
      />
    </Sheet>
  );
}
