import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  GradientHeader,
  HeaderCard,
  IconButton,
  type IconName,
  Row,
  Touchable,
  Typography,
} from '../../../shared/components';
import { getFirstName } from '../../../shared/domain/text';
import { t } from '../../../shared/i18n';
import { formatWeekday } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import {
  selectDueOrders,
  selectOverdueOrders,
  selectUnfinishedOrders,
} from '../../../shared/store/selectors/orders';
import {
  selectCurrentUser,
  selectIsReplicaComplete,
  selectOrganisation,
  selectToday,
} from '../../../shared/store/selectors/session';
import { darkTones, radius, spacing, type Tone } from '../../../shared/theme';
import { selectDayPeriod, selectSyncState, type SyncState } from '../viewmodels/homeSelectors';

const COUNTERS = [
  { tab: 'overdue', selectOrders: selectOverdueOrders, dotColor: darkTones.danger.text },
  { tab: 'due', selectOrders: selectDueOrders, dotColor: darkTones.warning.text },
  { tab: 'open', selectOrders: selectUnfinishedOrders, dotColor: darkTones.info.text },
] as const;

const SYNC_BUTTONS: Record<SyncState, { icon: IconName; badgeTone?: Tone }> = {
  synced: { icon: 'cloud-check-outline' },
  waiting: { icon: 'cloud-upload-outline', badgeTone: 'warning' },
  offline: { icon: 'cloud-off-outline' },
  attention: { icon: 'cloud-alert-outline', badgeTone: 'danger' },
};

function OrderCounter({ tab, selectOrders, dotColor }: (typeof COUNTERS)[number]): ReactElement {
  const navigation = useAppNavigation();
  const count = useAppSelector(state =>
    selectIsReplicaComplete(state) ? selectOrders(state).length : '–',
  );
  const label = t(`home.counters.${tab}`);
  return (
    <Touchable
      aria-label={`${count} ${label}`}
      style={styles.counter}
      onPress={() => navigation.navigate('WorkOrders', { tab })}
    >
      <HeaderCard style={styles.counterCard}>
        <Typography variant="counter" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {count}
        </Typography>
        <Row gap="xs">
          <View style={[styles.dot, { backgroundColor: dotColor }]} />
          <Typography
            variant="label"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Typography>
        </Row>
      </HeaderCard>
    </Touchable>
  );
}

export function HomeHeader(): ReactElement {
  const navigation = useAppNavigation();
  const name = getFirstName(useAppSelector(selectCurrentUser).displayName);
  const organisation = useAppSelector(selectOrganisation);
  const today = useAppSelector(selectToday);
  const dayPeriod = useAppSelector(selectDayPeriod);
  const syncState = useAppSelector(selectSyncState);
  return (
    <GradientHeader
      hasBackButton={false}
      title={t(`home.greetings.${dayPeriod}`, { name })}
      subtitle={joinDetails(organisation?.name, formatWeekday(today, today))}
      actions={
        <>
          <IconButton
            {...SYNC_BUTTONS[syncState]}
            variant="header"
            label={t(`home.syncStates.${syncState}`)}
            onPress={() => navigation.navigate('Sync')}
          />
          <IconButton
            variant="header"
            icon="account-outline"
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <Row>
        {COUNTERS.map(counter => (
          <OrderCounter key={counter.tab} {...counter} />
        ))}
      </Row>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  counter: { flexGrow: 1, flexShrink: 1, minWidth: '28%' },
  counterCard: { gap: 0, paddingRight: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
