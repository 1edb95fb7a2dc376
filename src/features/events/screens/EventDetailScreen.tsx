import { type ReactElement, useState } from 'react';

import type { Event } from '../../../shared/api/types';
import {
  Button,
  DetailContent,
  EmptyState,
  GradientHeader,
  Screen,
  ScrollContent,
} from '../../../shared/components';
import { AttachmentSection } from '../../../shared/components/attachments';
import { HistoryRecordGate } from '../../../shared/components/records/HistoryRecordGate';
import { ResourceSection } from '../../../shared/components/resources';
import { t } from '../../../shared/i18n';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectEvents } from '../../../shared/store/selectors/events';
import { selectEventRejection } from '../../../shared/sync/rejections';
import { CodesCard, DescriptionCard, OrdersCard, VoidedBanner } from '../components/EventCards';
import { EventHeader } from '../components/EventHeader';
import { VoidEventSheet } from '../components/VoidEventSheet';

function EventContent({ event }: { event: Event }): ReactElement {
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);
  const isVoided = event.voidedAt !== null;
  return (
    <Screen>
      <DetailContent header={<EventHeader event={event} />}>
        <VoidedBanner event={event} />
        <DescriptionCard event={event} />
        <AttachmentSection parentType="event" parentId={event.id} isReadOnly={isVoided} />
        <OrdersCard event={event} />
        <CodesCard event={event} />
        <ResourceSection
          parentType="event"
          parentId={event.id}
          objectId={event.objectId}
          baseVersion={event.version}
          isReadOnly={isVoided}
          offersFault={event.type !== 'fault'}
        />
        {!isVoided && (
          <Button
            variant="secondary"
            icon="cancel"
            label={t('events.voiding.action')}
            onPress={() => setIsVoidSheetOpen(true)}
          />
        )}
      </DetailContent>
      {isVoidSheetOpen && (
        <VoidEventSheet eventId={event.id} onClose={() => setIsVoidSheetOpen(false)} />
      )}
    </Screen>
  );
}

function RejectedEventContent(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <GradientHeader title={t('events.detail.title')} />
      <ScrollContent>
        <EmptyState
          icon="cloud-alert-outline"
          tone="danger"
          title={t('events.detail.rejected.title')}
          message={t('events.detail.rejected.message')}
          action={{
            label: t('events.detail.rejected.action'),
            onPress: () => navigation.navigate('Sync'),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { eventId } = route.params;
  const storedEvent = useAppSelector(state => selectEvents(state).get(eventId));
  const rejection = useAppSelector(state => selectEventRejection(state, eventId));
  if (rejection) {
    return <RejectedEventContent />;
  }
  return (
    <HistoryRecordGate
      table="events"
      id={eventId}
      record={storedEvent}
      title={t('events.detail.title')}
      renderScreen={event => <EventContent event={event} />}
    />
  );
}
