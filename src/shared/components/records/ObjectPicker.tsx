import { type ReactElement, useMemo } from 'react';

import type { MaintenanceObject } from '../../api/types';
import { getAncestors, getObjectSearchText } from '../../domain/objects';
import { t } from '../../i18n';
import { formatPath, joinDetails } from '../../i18n/formatRecords';
import { useAppSelector, useRecord } from '../../store/hooks';
import { selectObjects, selectObjectsByName } from '../../store/selectors/objects';
import { EmptyState, type FieldFrameProps, PickerField, PickerRow, Row, Typography } from '..';
import { OBJECT_TYPE_ICONS } from './appearance';
import { type RecordPickerProps, RecordPickerSheet } from './RecordPickerSheet';
import { CalibrationPill, ObjectStatusPill } from './RecordPills';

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
  return (
    <RecordPickerSheet
      {...props}
      items={objects}
      getSearchText={getObjectSearchText}
      searchLabel={t('records.objectSearch')}
      emptyState={
        <EmptyState
          icon="file-tree-outline"
          title={t('records.noObjects.title')}
          message={t('records.noObjects.message')}
        />
      }
      renderRow={(object, selection) => {
        const disabledReason = getDisabledReason?.(object);
        return (
          <PickerRow
            {...selection}
            title={object.name}
            subtitle={joinDetails(object.code, formatPath(getAncestors(objectsById, object)))}
            icon={OBJECT_TYPE_ICONS[object.type]}
            iconTone={disabledReason ? 'neutral' : 'primary'}
            disabled={disabledReason !== undefined}
          >
            <Row wrap gap="xs">
              {object.status !== 'active' && <ObjectStatusPill status={object.status} />}
              <CalibrationPill object={object} />
            </Row>
            {!!disabledReason && (
              <Typography variant="caption" color="warning">
                {disabledReason}
              </Typography>
            )}
          </PickerRow>
        );
      }}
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
