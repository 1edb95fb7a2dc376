import type { MaintenanceObject } from '../../api/types';
import { getAncestors, type ObjectsById } from '../../domain/objects';
import { formatPath, joinDetails } from '../../i18n/formatRecords';
import { type ListRowProps, Row, Typography } from '..';
import { OBJECT_TYPE_ICONS } from './appearance';
import { CalibrationPill, ObjectStatusPill } from './RecordPills';

/** The content of a row that offers `object` as a choice. `disabledReason` disables the row. */
export function buildObjectRowProps(
  objects: ObjectsById,
  object: MaintenanceObject,
  disabledReason?: string,
): ListRowProps {
  return {
    title: object.name,
    subtitle: joinDetails(object.code, formatPath(getAncestors(objects, object))),
    icon: OBJECT_TYPE_ICONS[object.type],
    iconTone: disabledReason ? 'neutral' : 'primary',
    disabled: disabledReason !== undefined,
    children: (
      <>
        <Row wrap gap="xs">
          {object.status !== 'active' && <ObjectStatusPill status={object.status} />}
          <CalibrationPill object={object} />
        </Row>
        {!!disabledReason && (
          <Typography variant="caption" color="warning">
            {disabledReason}
          </Typography>
        )}
      </>
    ),
  };
}
