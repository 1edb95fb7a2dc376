import type { ReactElement } from 'react';

import { EmptyState, type FieldBinding, PickerField, PickerRow } from '../../../shared/components';
import { RecordPickerSheet } from '../../../shared/components/records/RecordPickerSheet';
import {
  getPresetDetails,
  getPresetSearchText,
  type PresetTable,
} from '../../../shared/domain/presets';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectPresetsByName } from '../../../shared/store/selectors/presets';
import { selectIsAdmin } from '../../../shared/store/selectors/session';

const TABLE_ICONS = { recipients: 'email-outline', printers: 'printer-outline' } as const;

function NoPresetsState({
  table,
  onLeave,
}: {
  table: PresetTable;
  onLeave: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);

  function openPresets(): void {
    onLeave();
    navigation.navigate('Presets');
  }

  return (
    <EmptyState
      icon={TABLE_ICONS[table]}
      title={t(`plans.presets.${table}.empty`)}
      message={t(isAdmin ? 'plans.presets.addOne' : 'plans.presets.askAdmin')}
      action={isAdmin ? { label: t('plans.presets.open'), onPress: openPresets } : undefined}
    />
  );
}

interface Props extends FieldBinding<string | null> {
  table: PresetTable;
}

/** Chooses a recipient group or a printer preset. */
export function PresetField({ table, value, onChange, error }: Props): ReactElement {
  const presets = useAppSelector(state => selectPresetsByName(state, table));
  const chosenPreset = useRecord(table, value);
  const label = t(`plans.presets.${table}.label`);
  const isOptional = table === 'printers';
  return (
    <PickerField
      label={label}
      error={error}
      icon={TABLE_ICONS[table]}
      valueText={chosenPreset?.name}
      placeholder={isOptional ? t('plans.presets.printers.none') : undefined}
      renderPicker={closePicker => (
        <RecordPickerSheet
          title={label}
          value={value}
          onChange={onChange}
          onClose={closePicker}
          isClearable={isOptional}
          items={presets}
          getSearchText={getPresetSearchText}
          emptyState={<NoPresetsState table={table} onLeave={closePicker} />}
          renderRow={(preset, selection) => (
            <PickerRow
              {...selection}
              icon={TABLE_ICONS[table]}
              title={preset.name}
              subtitle={getPresetDetails(preset)}
            />
          )}
        />
      )}
    />
  );
}
