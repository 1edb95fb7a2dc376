import type { ReactElement } from 'react';

import type { MaintenanceObject } from '../../../shared/api/types';
import {
  Card,
  ChipField,
  MissingRecordScreen,
  OptionField,
  Row,
  Typography,
} from '../../../shared/components';
import { ObjectField } from '../../../shared/components/records/ObjectPicker';
import {
  OBJECT_STATUS_OPTIONS,
  OBJECT_TYPE_OPTIONS,
} from '../../../shared/components/records/options';
import { BoundField, BoundTextField, FormScreen } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRecord } from '../../../shared/store/hooks';
import { RetirementFields } from '../components/RetirementFields';
import { useObjectFormViewModel } from '../viewmodels/useObjectFormViewModel';

interface Props {
  object: MaintenanceObject | undefined;
  parentId: string | undefined;
}

function ObjectForm({ object, parentId }: Props): ReactElement {
  const { form, isRetiring, getParentDisabledReason } = useObjectFormViewModel(object, parentId);
  const positionProps = {
    form,
    fill: true,
    kind: 'integer',
    placeholder: t('objects.form.positionPlaceholder'),
  } as const;
  return (
    <FormScreen
      form={form}
      title={t(object ? 'objects.form.editTitle' : 'objects.form.addTitle')}
      badge={object?.code}
      submitLabel={t('objects.form.submit')}
    >
      <Card title={t('records.object')} icon="cube-outline">
        <BoundTextField
          form={form}
          name="code"
          nextName="name"
          kind="code"
          icon="pound"
          label={t('objects.fields.code')}
        />
        <BoundTextField
          form={form}
          name="name"
          icon="tag-outline"
          label={t('objects.fields.name')}
        />
        <BoundField
          form={form}
          name="type"
          render={field => (
            <OptionField
              {...field}
              options={OBJECT_TYPE_OPTIONS}
              label={t('objects.fields.type')}
            />
          )}
        />
        <BoundField
          form={form}
          name="parentId"
          render={field => (
            <ObjectField
              {...field}
              isClearable
              label={t('objects.fields.parent')}
              placeholder={t('objects.topLevel')}
              getDisabledReason={getParentDisabledReason}
            />
          )}
        />
        <BoundField
          form={form}
          name="status"
          render={field => (
            <ChipField
              {...field}
              options={OBJECT_STATUS_OPTIONS}
              label={t('objects.fields.status')}
            />
          )}
        />
        {object && isRetiring && (
          <BoundField
            form={form}
            name="retirement"
            render={field => <RetirementFields {...field} object={object} />}
          />
        )}
      </Card>
      <Card title={t('objects.form.details')} icon="text-box-outline">
        <BoundTextField
          form={form}
          name="manufacturer"
          nextName="serialNo"
          icon="domain"
          label={t('objects.fields.manufacturer')}
        />
        <BoundTextField
          form={form}
          name="serialNo"
          nextName="notes"
          kind="code"
          icon="barcode"
          label={t('objects.fields.serialNo')}
        />
        <BoundTextField form={form} name="notes" multiline label={t('objects.fields.notes')} />
      </Card>
      <Card title={t('objects.form.position')} icon="cursor-move">
        <Row align="flex-start">
          <BoundTextField
            {...positionProps}
            name="navX"
            nextName="navY"
            label={t('objects.form.navX')}
          />
          <BoundTextField {...positionProps} name="navY" label={t('objects.form.navY')} />
        </Row>
        <Typography variant="caption" color="textSecondary">
          {t('objects.form.positionHint')}
        </Typography>
      </Card>
    </FormScreen>
  );
}

export function ObjectFormScreen({ route }: ScreenProps<'ObjectForm'>): ReactElement {
  const { objectId, parentId } = route.params;
  const object = useRecord('objects', objectId);
  if (objectId && !object) {
    return <MissingRecordScreen title={t('objects.form.editTitle')} />;
  }
  return <ObjectForm object={object} parentId={parentId} />;
}
