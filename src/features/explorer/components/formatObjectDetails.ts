import type { MaintenanceObject } from '../../../shared/api/types';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';

/** "CMP-01 · Machine", or with `parent` "CMP-01 · Machine · in Hall A" */
export function formatObjectDetails(object: MaintenanceObject, parent?: MaintenanceObject): string {
  return joinDetails(
    object.code,
    t(`records.objectTypes.${object.type}`),
    parent && t('explorer.inParent', { name: parent.name }),
  );
}
