import type { ReactElement } from 'react';

import type { MaintenancePlan } from '../../../shared/api/types';
import {
  DetailContent,
  GradientHeader,
  HeaderCard,
  ListRow,
  MissingRecordScreen,
  OfflineBanner,
  Pill,
  Row,
  RowCard,
  Screen,
  Typography,
} from '../../../shared/components';
import { OBJECT_TYPE_ICONS } from '../../../shared/components/records/appearance';
import { PlanStatusPill } from '../../../shared/components/records/PlanRow';
import { t } from '../../../shared/i18n';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { formatInterval, formatPlanSummary } from '../../../shared/i18n/formatRecords';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRecord } from '../../../shared/store/hooks';
import { formatStepMeasurement } from '../components/formatStep';

interface Props {
  plan: MaintenancePlan;
}

function PlanHeader({ plan }: Props): ReactElement {
  return (
    <GradientHeader title={t('plans.detail.title')} subtitle={formatPlanSummary(plan)}>
      <HeaderCard>
        <Typography variant="heading" color="onPrimary">
          {plan.title}
        </Typography>
        <Row>
          <PlanStatusPill plan={plan} />
        </Row>
      </HeaderCard>
    </GradientHeader>
  );
}

function ScheduleSummary({ plan }: Props): ReactElement {
  const assignee = useRecord('users', plan.defaultAssigneeId);
  return (
    <RowCard title={t('plans.schedule')} icon="calendar-sync-outline">
      <ListRow
        icon="calendar-outline"
        title={t('plans.detail.recurrence', {
          interval: formatInterval(plan),
          date: formatFullDate(plan.startDate),
        })}
        subtitle={t('plans.leadTime', { count: plan.leadDays })}
      />
      <ListRow
        isTextComplete
        icon="repeat"
        title={t(`plans.bases.${plan.scheduleBasis}.title`)}
        subtitle={t(`plans.bases.${plan.scheduleBasis}.description`)}
      />
      <ListRow
        icon="account-outline"
        title={assignee?.displayName ?? t('records.unassigned')}
        subtitle={t(`plans.outputs.${plan.output}.description`)}
      />
    </RowCard>
  );
}

function StepList({ plan }: Props): ReactElement {
  return (
    <RowCard title={t('plans.checklist')} icon="format-list-checks">
      {plan.steps.length === 0 && <ListRow title={t('plans.detail.noSteps')} />}
      {plan.steps.map((step, index) => (
        <ListRow
          key={step.id}
          isTextComplete
          leading={<Pill tone="neutral" label={String(index + 1)} />}
          title={step.text}
          subtitle={formatStepMeasurement(step)}
        />
      ))}
    </RowCard>
  );
}

export function PlanDetailScreen({ navigation, route }: ScreenProps<'PlanDetail'>): ReactElement {
  const plan = useRecord('plans', route.params.planId);
  const object = useRecord('objects', plan?.objectId);
  if (!plan) {
    return <MissingRecordScreen title={t('plans.detail.title')} />;
  }
  return (
    <Screen>
      <DetailContent header={<PlanHeader plan={plan} />}>
        <OfflineBanner behaviour="readable" />
        {object && (
          <RowCard>
            <ListRow
              icon={OBJECT_TYPE_ICONS[object.type]}
              title={object.name}
              subtitle={object.code}
              hasChevron
              onPress={() => navigation.navigate('ObjectDetail', { objectId: object.id })}
            />
          </RowCard>
        )}
        <ScheduleSummary plan={plan} />
        <StepList plan={plan} />
      </DetailContent>
    </Screen>
  );
}
