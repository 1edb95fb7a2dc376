/** The labelled choices of the enums that several features offer. */
import type { CodeList, MaintenancePlan, ObjectStatus, ObjectType } from '../../api/types';
import { t } from '../../i18n';
import type { Option } from '..';
import { OBJECT_STATUS_TONES, OBJECT_TYPE_ICONS } from './appearance';

export const OBJECT_TYPES = Object.keys(OBJECT_TYPE_ICONS) as ObjectType[];
export const OBJECT_STATUSES = Object.keys(OBJECT_STATUS_TONES) as ObjectStatus[];
export const CODE_LISTS: CodeList[] = ['fault', 'cause', 'feedback'];
export const WORK_KINDS: MaintenancePlan['kind'][] = ['inspection', 'maintenance'];

export const OBJECT_TYPE_OPTIONS: Option<ObjectType>[] = OBJECT_TYPES.map(value => ({
  value,
  label: t(`records.objectTypes.${value}`),
  icon: OBJECT_TYPE_ICONS[value],
}));

export const OBJECT_STATUS_OPTIONS: Option<ObjectStatus>[] = OBJECT_STATUSES.map(value => ({
  value,
  label: t(`records.objectStatuses.${value}`),
}));

export const WORK_KIND_OPTIONS: Option<MaintenancePlan['kind']>[] = WORK_KINDS.map(value => ({
  value,
  label: t(`records.workKinds.${value}`),
}));
