import type { ReactElement } from 'react';

import { BoundField, BoundTextField } from '../../forms';
import { t } from '../../i18n';
import { formatMinutes } from '../../i18n/formatRecords';
import { Chip, Row } from '..';
import { UserField } from '../records/UserPicker';
import type { ResourceForm } from './resourceForm';

const MINUTE_PRESETS = [15, 30, 45, 60, 120];

export function TimeFields({ form }: { form: ResourceForm }): ReactElement {
  return (
    <>
      <BoundField
        form={form}
        name="personId"
        render={field => <UserField {...field} label={t('resources.form.person')} />}
      />
      <BoundTextField
        form={form}
        name="minutes"
        kind="integer"
        icon="clock-outline"
        label={t('resources.form.minutes')}
        submitsOnReturn
      />
      <BoundField
        form={form}
        name="minutes"
        render={({ value, onChange }) => (
          <Row wrap>
            {MINUTE_PRESETS.map(minutes => (
              <Chip
                key={minutes}
                label={formatMinutes(minutes)}
                isSelected={value === String(minutes)}
                onPress={() => onChange(String(minutes))}
              />
            ))}
          </Row>
        )}
      />
    </>
  );
}
