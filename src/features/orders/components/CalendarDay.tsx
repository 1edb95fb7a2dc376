import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable, Typography } from '../../../shared/components';
import { DUE_STATE_TONES } from '../../../shared/components/records/appearance';
import { getDueState } from '../../../shared/domain/orders';
import { t } from '../../../shared/i18n';
import { formatWeekday } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectDueWindow } from '../../../shared/store/selectors/session';
import {
  createStyles,
  radius,
  type Tone,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../../shared/theme';
import { countWorkItems, type WorkItem } from '../domain/workItems';
import { formatWorkItemCounts } from './formatWorkItemCounts';

/** Seven columns leave no room for larger text. */
export const MAX_CALENDAR_FONT_SCALE = 1.3;

interface CountBadgeProps {
  /** A tone gives a filled badge, and "forecast" a dashed outline. */
  appearance: Tone | 'forecast';
  /** Omitted in the legend. */
  count?: number;
}

export function CountBadge({ appearance, count }: CountBadgeProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const isForecast = appearance === 'forecast';
  return (
    <View
      style={[
        styles.badge,
        isForecast ? styles.forecastBadge : { backgroundColor: tones[appearance].tint },
      ]}
    >
      <Typography
        variant="pill"
        color={isForecast ? 'primary' : appearance}
        maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
      >
        {count}
      </Typography>
    </View>
  );
}

interface Props {
  day: string;
  items: readonly WorkItem[];
  hasClosedOrders: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  day,
  items,
  hasClosedOrders,
  isSelected,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const dueWindow = useAppSelector(selectDueWindow);
  const counts = countWorkItems(items);
  const isToday = day === dueWindow.today;
  const tone = hasClosedOrders ? 'success' : DUE_STATE_TONES[getDueState(day, dueWindow)];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatWeekday(day, dueWindow.today),
        isToday && t('orders.calendar.today'),
        formatWorkItemCounts(counts),
      )}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <View style={[styles.dayNumber, isToday && styles.today]}>
        <Typography
          variant="bodyStrong"
          color={isToday ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {format(parseISO(day), 'd')}
        </Typography>
      </View>
      <View style={styles.badges}>
        {counts.orderCount > 0 && <CountBadge appearance={tone} count={counts.orderCount} />}
        {counts.forecastCount > 0 && (
          <CountBadge appearance="forecast" count={counts.forecastCount} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 3,
    borderRadius: radius.input,
  },
  selectedDay: {
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 1.5px ${colors.link}`,
  },
  dayNumber: { alignItems: 'center', minWidth: 30, borderRadius: radius.round },
  today: { backgroundColor: colors.primary },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 2,
    borderRadius: 6,
  },
  forecastBadge: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.link },
}));
