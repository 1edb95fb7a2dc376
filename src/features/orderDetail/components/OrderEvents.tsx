import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';

import { ListRow, RowCard } from '../../../shared/components';
import { EVENT_TYPE_APPEARANCES } from '../../../shared/components/records/appearance';
import { sortBy } from '../../../shared/domain/collections';
import { t } from '../../../shared/i18n';
import { formatInstant } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectEvents } from '../../../shared/store/selectors/events';
import type { RootState } from '../../../shared/store/store';

const selectEventsOfOrder = createSelector(
  [selectEvents, (_state: RootState, orderId: string) => orderId],
  (events, orderId) =>
    sortBy(
      [...events.values()].filter(
        event =>
          !event.voidedAt && (event.workOrderId === orderId || event.followUpOrderId === orderId),
      ),
      event => Date.parse(event.occurredAt),
    ),
);

/** The event that led to the order, and those recorded during it. */
export function OrderEvents({ orderId }: { orderId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const events = useAppSelector(state => selectEventsOfOrder(state, orderId));
  if (events.length === 0) {
    return null;
  }
  return (
    <RowCard title={t('orderDetail.events')} icon="alert-outline">
      {events.map(event => (
        <ListRow
          key={event.id}
          hasChevron
          icon={EVENT_TYPE_APPEARANCES[event.type].icon}
          iconTone={EVENT_TYPE_APPEARANCES[event.type].tone}
          title={event.description}
          subtitle={joinDetails(
            t(`records.eventTypes.${event.type}`),
            formatInstant(event.occurredAt),
          )}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      ))}
    </RowCard>
  );
}
