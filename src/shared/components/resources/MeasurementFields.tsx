import type { ReactElement } from 'react';

import type { Measurement } from '../../domain/resources';
import { BoundField, BoundTextField } from '../../forms';
import { t } from '../../i18n';
import { Row, Typography } from '..';
import { LimitGauge } from './LimitGauge';
import type { ResourceForm } from './resourceForm';
import { InstrumentField } from './ToolField';

interface Props {
  form: ResourceForm;
  /** What the fields hold now. */
  measurement: Measurement;
  /** The checklist step defines the name, the unit and the limits, so they cannot be edited. */
  belongsToStep: boolean;
}

export function MeasurementFields({ form, measurement, belongsToStep }: Props): ReactElement {
  return (
    <>
      {belongsToStep ? (
        <Typography variant="cardTitle">{measurement.measurementName}</Typography>
      ) : (
        <BoundTextField
          form={form}
          name="measurementName"
          nextName="measuredValue"
          label={t('resources.form.measurementName')}
        />
      )}
      <Row gap="md" align="flex-start">
        <BoundTextField
          fill
          form={form}
          name="measuredValue"
          nextName={belongsToStep ? undefined : 'unit'}
          kind="signedDecimal"
          label={t('resources.form.measuredValue')}
        />
        <BoundTextField
          fill
          form={form}
          name="unit"
          nextName="lowerLimit"
          kind="unit"
          label={t('resources.form.unit')}
          readOnly={belongsToStep}
        />
      </Row>
      {!belongsToStep && (
        <Row gap="md" align="flex-start">
          <BoundTextField
            fill
            form={form}
            name="lowerLimit"
            nextName="upperLimit"
            kind="signedDecimal"
            label={t('resources.form.lowerLimit')}
            placeholder={t('resources.form.optional')}
          />
          <BoundTextField
            fill
            form={form}
            name="upperLimit"
            kind="signedDecimal"
            label={t('resources.form.upperLimit')}
            placeholder={t('resources.form.optional')}
          />
        </Row>
      )}
      <LimitGauge reading={measurement} />
      <BoundField
        form={form}
        name="toolObjectId"
        render={field => <InstrumentField {...field} />}
      />
    </>
  );
}
