import type { ReactElement } from 'react';

import type { MaintenanceObject } from '../../api/types';
import { getCalibrationState, isToolType } from '../../domain/objects';
import { t } from '../../i18n';
import { useAppSelector, useRecord } from '../../store/hooks';
import { selectToday } from '../../store/selectors/session';
import { Banner, Column, type FieldBinding } from '..';
import { ObjectField } from '../records/ObjectPicker';

function isUsableTool({ type, status }: MaintenanceObject): boolean {
  return isToolType(type) && status !== 'retired';
}

/** Reads the replica, so it also warns offline. */
function CalibrationWarning({ tool }: { tool: MaintenanceObject }): ReactElement | null {
  const state = getCalibrationState(tool, useAppSelector(selectToday));
  if (state === 'not_required' || state === 'valid') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alert-decagram-outline"
      message={t(`resources.calibrationWarnings.${state}`, { name: tool.name })}
    />
  );
}

interface Props extends FieldBinding<string | null> {
  label: string;
  isOptional?: boolean;
}

/** Chooses a tool or measuring instrument, and warns if it is not in calibration. */
export function ToolField({ isOptional = false, ...props }: Props): ReactElement {
  const tool = useRecord('objects', props.value);
  return (
    <Column gap="sm">
      <ObjectField
        {...props}
        isListed={isUsableTool}
        isClearable={isOptional}
        placeholder={isOptional ? t('resources.form.optional') : undefined}
      />
      {tool && <CalibrationWarning tool={tool} />}
    </Column>
  );
}

/** The optional `toolObjectId` of a measurement. */
export function InstrumentField(binding: FieldBinding<string | null>): ReactElement {
  return <ToolField {...binding} isOptional label={t('resources.form.instrument')} />;
}
