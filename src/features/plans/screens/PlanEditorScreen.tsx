import type { ReactElement } from 'react';
import { ScrollViewContainer } from 'react-native-reorderable-list';

import {
  Card,
  FieldError,
  IconButton,
  MissingRecordScreen,
  RowCard,
  SegmentedControl,
  SwitchRow,
} from '../../../shared/components';
import { ObjectField } from '../../../shared/components/records/ObjectPicker';
import { WORK_KIND_OPTIONS } from '../../../shared/components/records/options';
import { BoundField, BoundTextField, FormScreen } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { CalibrationCard } from '../components/CalibrationCard';
import { ChecklistEditor } from '../components/ChecklistEditor';
import { OrderDefaultsCard } from '../components/OrderDefaultsCard';
import { ScheduleBasisCard, ScheduleCard } from '../components/ScheduleCards';
import { usePlanEditorViewModel } from '../viewmodels/usePlanEditorViewModel';

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>): ReactElement {
  const { planId, objectId } = route.params;
  const { form, storedPlan, object, isDeletedElsewhere, removal } = usePlanEditorViewModel(
    route.params,
  );
  if (isDeletedElsewhere) {
    return <MissingRecordScreen title={t('plans.detail.title')} />;
  }
  return (
    <FormScreen
      form={form}
      title={t(planId ? 'plans.form.editTitle' : 'plans.form.newTitle')}
      badge={object?.code}
      submitLabel={t('plans.form.submit')}
      ScrollComponent={ScrollViewContainer}
      secondaryButton={
        storedPlan && (
          <IconButton
            variant="outlined"
            icon="trash-can-outline"
            color="danger"
            label={t('plans.deletion.action')}
            onPress={() => removal.run(storedPlan)}
          />
        )
      }
    >
      <Card>
        <BoundField
          form={form}
          name="objectId"
          render={field =>
            planId || objectId ? (
              <FieldError message={field.error} />
            ) : (
              <ObjectField {...field} label={t('records.object')} />
            )
          }
        />
        <BoundTextField form={form} name="title" label={t('plans.form.title')} />
        <BoundField
          form={form}
          name="kind"
          render={field => <SegmentedControl {...field} options={WORK_KIND_OPTIONS} />}
        />
      </Card>
      <ScheduleCard form={form} planId={planId} />
      <BoundField form={form} name="steps" render={field => <ChecklistEditor {...field} />} />
      <ScheduleBasisCard form={form} />
      <CalibrationCard form={form} objectType={object?.type} />
      <OrderDefaultsCard form={form} />
      <RowCard>
        <BoundField
          form={form}
          name="active"
          render={field => (
            <SwitchRow
              {...field}
              title={t('plans.form.active')}
              subtitle={t('plans.form.activeHint')}
            />
          )}
        />
      </RowCard>
    </FormScreen>
  );
}
