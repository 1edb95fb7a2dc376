import { type ReactElement, useMemo, useState } from 'react';

import type { MaintenanceObject } from '../../api/types';
import { getObjectSearchText } from '../../domain/objects';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatRecords';
import { useAppSelector, useRecord } from '../../store/hooks';
import { selectObjects, selectObjectsByName } from '../../store/selectors/objects';
import { selectCanPlan } from '../../store/selectors/session';
import { EmptyState, type FieldFrameProps, PickerField, PickerRow } from '..';
import { ScannerSheet } from '../scanner/ScannerSheet';
import { OBJECT_TYPE_ICONS } from './appearance';
import { buildObjectRowProps } from './objectRowProps';
import { type RecordPickerProps, RecordPickerSheet } from './RecordPickerSheet';
import { ScanButton } from './ScanButton';

interface ObjectPickerProps extends RecordPickerProps {
  /** Defaults to all objects that are not retired. Must be a stable function. */
  isListed?: (object: MaintenanceObject) => boolean;
  /** Returns why a listed object cannot be chosen, if it cannot. */
  getDisabledReason?: (object: MaintenanceObject) => string | undefined;
}

function isNotRetired(object: MaintenanceObject): boolean {
  return object.status !== 'retired';
}

export function ObjectPickerSheet({
  isListed = isNotRetired,
  getDisabledReason,
  ...props
}: ObjectPickerProps): ReactElement {
  const objectsById = useAppSelector(selectObjects);
  const sortedObjects = useAppSelector(selectObjectsByName);
  const objects = useMemo(() => sortedObjects.filter(isListed), [sortedObjects, isListed]);
  const canPlan = useAppSelector(selectCanPlan);
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  if (isScannerOpen) {
    return (
      <ScannerSheet
        getDisabledReason={object =>
          isListed(object) ? getDisabledReason?.(object) : t('scan.notChoosable')
        }
        onChoose={objectId => {
          props.onClose();
          props.onChange(objectId);
        }}
        onClose={() => setIsScannerOpen(false)}
      />
    );
  }
  return (
    <RecordPickerSheet
      {...props}
      items={objects}
      getSearchText={getObjectSearchText}
      searchLabel={t('records.objectSearch')}
      searchAccessory={<ScanButton onPress={() => setIsScannerOpen(true)} />}
      emptyState={
        <EmptyState
          icon="file-tree-outline"
          title={t('records.noObjects.title')}
          message={t(canPlan ? 'records.noObjects.addObject' : 'records.noObjects.askPlanner')}
        />
      }
      renderRow={(object, selection) => (
        <PickerRow
          {...buildObjectRowProps(objectsById, object, getDisabledReason?.(object))}
          {...selection}
        />
      )}
    />
  );
}

type FieldProps = FieldFrameProps &
  Omit<ObjectPickerProps, 'title' | 'onClose'> & { placeholder?: string };

export function ObjectField({
  label,
  hint,
  error,
  fill,
  placeholder,
  ...pickerProps
}: FieldProps): ReactElement {
  const object = useRecord('objects', pickerProps.value);
  return (
    <PickerField
      {...{ label, hint, error, fill, placeholder }}
      icon={object ? OBJECT_TYPE_ICONS[object.type] : 'file-tree-outline'}
      valueText={object && joinDetails(object.name, object.code)}
      renderPicker={closePicker => (
        <ObjectPickerSheet title={label} onClose={closePicker} {...pickerProps} />
      )}
    />
  );
}
