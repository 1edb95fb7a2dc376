import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { ObjectType } from '../../../shared/api/types';
import {
  Card,
  Column,
  DatePickerField,
  FieldError,
  SwitchRow,
  TextButton,
} from '../../../shared/components';
import { isToolType } from '../../../shared/domain/objects';
import { BoundField } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import type { PlanForm } from '../domain/planForm';

interface Props {
  form: PlanForm;
  objectType: ObjectType | undefined;
}

export function CalibrationCard({ form, objectType }: Props): ReactElement | null {
  const isCalibration = useWatch({ control: form.control, name: 'isCalibration' });
  if (!isToolType(objectType) && !isCalibration) {
    return null;
  }
  return (
    <Card title={t('records.plan.calibration')} icon="check-decagram-outline">
      <BoundField
        form={form}
        name="isCalibration"
        render={field => (
          <Column>
            <SwitchRow
              {...field}
              title={t('plans.calibration.switch')}
              subtitle={t('plans.calibration.description')}
              style={styles.switchRow}
            />
            <FieldError message={field.error} />
          </Column>
        )}
      />
      {isCalibration && (
        <BoundField
          form={form}
          name="certificateDate"
          render={field => (
            <Column gap="sm">
              <DatePickerField
                {...field}
                label={t('plans.calibration.certificateDate')}
                hint={t('plans.calibration.certificateHint')}
              />
              {field.value !== null && (
                <TextButton
                  label={t('plans.calibration.removeDate')}
                  onPress={() => field.onChange(null)}
                />
              )}
            </Column>
          )}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: 0, paddingVertical: 0 },
});
