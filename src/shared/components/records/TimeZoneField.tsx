import { timeZonesNames } from '@vvo/tzdb';
import type { ReactElement } from 'react';

import { normalizeSearchText } from '../../domain/text';
import { t } from '../../i18n';
import { type FieldBinding, PickerField, PickerRow } from '..';
import { RecordPickerSheet } from './RecordPickerSheet';

const TIME_ZONES = [...timeZonesNames, 'UTC'].map(id => ({ id }));

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').replaceAll('/', ' › ');
}

function getTimeZoneSearchText({ id }: { id: string }): string {
  return normalizeSearchText(id);
}

export function TimeZoneField({ value, onChange, error }: FieldBinding<string>): ReactElement {
  return (
    <PickerField
      label={t('auth.timeZone.label')}
      hint={t('auth.timeZone.hint')}
      error={error}
      icon="earth"
      valueText={formatTimeZone(value)}
      renderPicker={closePicker => (
        <RecordPickerSheet
          title={t('auth.timeZone.label')}
          searchLabel={t('auth.timeZone.search')}
          items={[{ id: value }, ...TIME_ZONES.filter(({ id }) => id !== value)]}
          getSearchText={getTimeZoneSearchText}
          value={value}
          onChange={timeZone => onChange(timeZone ?? value)}
          onClose={closePicker}
          renderRow={({ id }, selection) => <PickerRow {...selection} title={formatTimeZone(id)} />}
        />
      )}
    />
  );
}
