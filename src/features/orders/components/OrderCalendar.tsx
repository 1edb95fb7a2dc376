import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Card,
  Column,
  IconButton,
  Row,
  SegmentedControl,
  TextButton,
  Typography,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { formatDay } from '../../../shared/i18n/formatDates';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectToday } from '../../../shared/store/selectors/session';
import { createStyles, spacing } from '../../../shared/theme';
import {
  type CalendarState,
  getVisiblePeriod,
  isInPeriod,
  isSelectedDay,
  listWeeks,
  shiftCalendar,
  toggleDay,
} from '../domain/calendar';
import type { OrderListViewModel } from '../viewmodels/useOrderListViewModel';
import { CalendarDay, MAX_CALENDAR_FONT_SCALE } from './CalendarDay';
import { ForecastStatus } from './ForecastStatus';

const UNIT_OPTIONS = (['month', 'week'] as const).map(value => ({
  value,
  label: t(`orders.calendar.units.${value}`),
}));

interface Props {
  viewModel: OrderListViewModel;
  calendar: CalendarState;
}

function PeriodNavigation({ viewModel: { setCalendar }, calendar }: Props): ReactElement {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const period = getVisiblePeriod(calendar);
  const title =
    calendar.unit === 'month'
      ? format(parseISO(period.firstDay), 'MMMM yyyy')
      : `${formatDay(period.firstDay, period.lastDay)} – ${formatDay(period.lastDay, today)}`;
  return (
    <Row gap="xs" style={styles.navigation}>
      <Column fill>
        <Typography role="heading" variant="heading" aria-live="polite">
          {title}
        </Typography>
      </Column>
      {!isInPeriod(today, period) && (
        <TextButton
          label={t('orders.calendar.today')}
          onPress={() => setCalendar({ ...calendar, anchorDay: today, isDaySelected: false })}
        />
      )}
      <IconButton
        icon="chevron-left"
        label={t(`orders.calendar.previous.${calendar.unit}`)}
        onPress={() => setCalendar(shiftCalendar(calendar, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={t(`orders.calendar.next.${calendar.unit}`)}
        onPress={() => setCalendar(shiftCalendar(calendar, 1))}
      />
    </Row>
  );
}

function DayGrid({ viewModel: { tab, list, setCalendar }, calendar }: Props): ReactElement {
  const styles = useStyles();
  const period = getVisiblePeriod(calendar);
  const weeks = listWeeks(period);
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(day => (
          <Column key={day} fill style={styles.weekday}>
            <Typography
              variant="pill"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            >
              {format(parseISO(day), 'EEEEEE')}
            </Typography>
          </Column>
        ))}
      </View>
      {weeks.map(days => (
        <View key={days[0]} style={styles.week}>
          {days.map(day => (
            <Column key={day} fill>
              {isInPeriod(day, period) && (
                <CalendarDay
                  day={day}
                  items={list.itemsByDay.get(day) ?? []}
                  hasClosedOrders={tab === 'done'}
                  isSelected={isSelectedDay(calendar, day)}
                  onPress={() => setCalendar(toggleDay(calendar, day))}
                />
              )}
            </Column>
          ))}
        </View>
      ))}
    </View>
  );
}

export function OrderCalendar(props: Props): ReactElement {
  const { viewModel, calendar } = props;
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <PeriodNavigation {...props} />
      <DayGrid {...props} />
      <Row wrap justify="space-between" style={styles.footer}>
        <View style={styles.units}>
          <SegmentedControl
            options={UNIT_OPTIONS}
            value={calendar.unit}
            onChange={unit => viewModel.setCalendar({ ...calendar, unit })}
          />
        </View>
        <ForecastStatus forecast={viewModel.forecast} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, padding: spacing.xs },
  navigation: { paddingLeft: spacing.md },
  week: {
    flexDirection: 'row',
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  weekday: { paddingBottom: spacing.xs },
  footer: { padding: spacing.sm },
  units: { minWidth: 140 },
}));
