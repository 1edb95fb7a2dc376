import { memo, type ReactElement } from 'react';

import { Avatar, Column, Pill, Row, TouchableCard, Typography } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { formatWeekday } from '../../../shared/i18n/formatDates';
import { formatInterval, joinDetails } from '../../../shared/i18n/formatRecords';
import { useOpenPlan } from '../../../shared/navigation/useOpenPlan';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectToday } from '../../../shared/store/selectors/session';
import { createStyles, spacing } from '../../../shared/theme';
import type { ForecastEntry } from '../domain/workItems';

interface Props {
  entry: ForecastEntry;
}

/** An order that does not exist yet. Tapping it opens the plan that will generate it. */
export const ForecastCard = memo(function ForecastCard({ entry }: Props): ReactElement {
  const styles = useStyles();
  const openPlan = useOpenPlan();
  const today = useAppSelector(selectToday);
  const object = useRecord('objects', entry.objectId);
  const assignee = useRecord('users', entry.assigneeId);
  return (
    <TouchableCard style={styles.card} onPress={() => openPlan(entry.plan.id)}>
      <Row wrap justify="space-between">
        <Pill icon="calendar-sync-outline" label={t('orders.calendar.forecast')} />
        <Typography variant="label" color="textSecondary">
          {formatWeekday(entry.dueDate, today)}
        </Typography>
      </Row>
      <Row align="flex-end">
        <Column fill>
          <Typography variant="cardTitle" numberOfLines={2}>
            {entry.title}
          </Typography>
          <Typography variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(object?.name, object?.code, formatInterval(entry.plan))}
          </Typography>
        </Column>
        {assignee && <Avatar name={assignee.displayName} size={28} />}
      </Row>
    </TouchableCard>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
    backgroundColor: colors.background,
  },
}));
