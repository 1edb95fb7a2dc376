import type { ReactElement } from 'react';

import { ChipField, MultiChipField, TextField } from '../../../shared/components';
import { ObjectField } from '../../../shared/components/records/ObjectPicker';
import {
  OBJECT_STATUS_OPTIONS,
  OBJECT_TYPE_OPTIONS,
} from '../../../shared/components/records/options';
import { t } from '../../../shared/i18n';
import type { ObjectFilter } from '../domain/filtering';

const TYPE_OPTIONS = OBJECT_TYPE_OPTIONS.map(({ value, label }) => ({ value, label }));

const DUE_WINDOW_OPTIONS = (['any', 'overdue', '7_days', '30_days'] as const).map(value => ({
  value,
  label: t(`explorer.selection.dueWindows.${value}`),
}));

const CALIBRATION_OPTIONS = (['valid', 'overdue', 'failed', 'never'] as const).map(value => ({
  value,
  label: t(`records.calibrationStates.${value}`),
}));

interface Props {
  filter: ObjectFilter;
  onChange: (changes: Partial<ObjectFilter>) => void;
}

export function FilterFields({ filter, onChange }: Props): ReactElement {
  const isFutureWindow = filter.dueWindow === '7_days' || filter.dueWindow === '30_days';
  return (
    <>
      <MultiChipField
        label={t('explorer.selection.types')}
        options={TYPE_OPTIONS}
        value={filter.types}
        onChange={types => onChange({ types })}
      />
      <MultiChipField
        label={t('explorer.selection.statuses')}
        options={OBJECT_STATUS_OPTIONS}
        value={filter.statuses}
        onChange={statuses => onChange({ statuses })}
      />
      <ChipField
        label={t('explorer.selection.dueWindow')}
        hint={isFutureWindow ? t('explorer.selection.dueWindowHint') : undefined}
        options={DUE_WINDOW_OPTIONS}
        value={filter.dueWindow}
        onChange={dueWindow => onChange({ dueWindow })}
      />
      <ObjectField
        isClearable
        label={t('explorer.selection.location')}
        placeholder={t('explorer.selection.allSites')}
        value={filter.locationId}
        onChange={locationId => onChange({ locationId })}
      />
      <MultiChipField
        label={t('explorer.selection.calibration')}
        options={CALIBRATION_OPTIONS}
        value={filter.calibrationStates}
        onChange={calibrationStates => onChange({ calibrationStates })}
      />
      <TextField
        icon="magnify"
        label={t('explorer.selection.text')}
        placeholder={t('records.objectSearch')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={filter.text}
        onChange={text => onChange({ text })}
      />
    </>
  );
}
