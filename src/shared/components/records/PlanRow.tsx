import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MaintenancePlan } from '../../api/types';
import { isGenerating } from '../../domain/plans';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/formatDates';
import { formatPlanSummary, joinDetails } from '../../i18n/formatRecords';
import { useOpenPlan } from '../../navigation/useOpenPlan';
import { useAppSelector, useRecord } from '../../store/hooks';
import { selectToday } from '../../store/selectors/session';
import { spacing } from '../../theme';
import { type IconName, ListRow, Pill, Row, Typography } from '..';

const KIND_ICONS: Record<MaintenancePlan['kind'], IconName> = {
  inspection: 'clipboard-search-outline',
  maintenance: 'wrench-clock-outline',
};

/** The next due date of `plan`, or the reason why it generates no orders. */
export function PlanStatusPill({ plan }: { plan: MaintenancePlan }): ReactElement {
  const today = useAppSelector(selectToday);
  const object = useRecord('objects', plan.objectId);
  if (!isGenerating(plan, object)) {
    const label = t(plan.active ? 'records.plan.objectRetired' : 'records.plan.inactive');
    return <Pill hasDot tone="neutral" label={label} />;
  }
  const date = formatDay(plan.nextDue, today);
  return <Pill icon="calendar-clock-outline" label={t('records.plan.nextDue', { date })} />;
}

interface Props {
  plan: MaintenancePlan;
  showObject?: boolean;
}

/** A row for a `RowCard` or `CardSegment`. Tapping it opens the plan. */
export const PlanRow = memo(function PlanRow({ plan, showObject = false }: Props): ReactElement {
  const openPlan = useOpenPlan();
  const object = useRecord('objects', plan.objectId);
  return (
    <ListRow
      title={plan.title}
      subtitle={showObject ? joinDetails(object?.name, object?.code) : undefined}
      icon={plan.isCalibration ? 'check-decagram-outline' : KIND_ICONS[plan.kind]}
      iconTone={isGenerating(plan, object) ? 'primary' : 'neutral'}
      hasChevron
      onPress={() => openPlan(plan.id)}
    >
      <Typography variant="caption" color="textSecondary">
        {formatPlanSummary(plan)}
      </Typography>
      <Row style={styles.status}>
        <PlanStatusPill plan={plan} />
      </Row>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.xs },
});
