import { type ReactElement, useState } from 'react';
import { RefreshControl } from 'react-native';

import type { Event } from '../../../shared/api/types';
import { Button, GradientHeader, Screen, ScrollContent } from '../../../shared/components';
import { ResourceSection } from '../../../shared/components/resources';
import { useSyncRefresh } from '../../../shared/hooks/useSyncRefresh';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { CodesCard, DescriptionCard, OrdersCard, VoidedBanner } from '../components/EventCards';
import { EventHeader } from '../components/EventHeader';
import { RejectedEventState, UnloadedEventState } from '../components/UnavailableEventState';
import { VoidEventSheet } from '../components/VoidEventSheet';
import { useEventDetailViewModel } from '../viewmodels/useEventDetailViewModel';

function EventEntries({ event }: { event: Event }): ReactElement {
  const isVoided = event.voidedAt !== null;
  return (
    <>
      <ResourceSection
        parentType="event"
        parentId={event.id}
        objectId={event.objectId}
        baseVersion={event.version}
        isReadOnly={isVoided}
        offersFault={event.type !== 'fault'}
      />
    </>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { event, isRejected, query } = useEventDetailViewModel(route.params.eventId);
  const refresh = useSyncRefresh();
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);

  if (!event) {
    return (
      <Screen>
        <GradientHeader title={t('events.detail.title')} />
        <ScrollContent>
          {isRejected ? <RejectedEventState /> : <UnloadedEventState query={query} />}
        </ScrollContent>
      </Screen>
    );
  }

  const hasEntries = query.status === 'idle' || query.status === 'success';
  return (
    <Screen>
      <EventHeader event={event} />
      <ScrollContent refreshControl={<RefreshControl {...refresh} />}>
        <VoidedBanner event={event} />
        <DescriptionCard event={event} />
        <OrdersCard event={event} />
        <CodesCard event={event} />
        {hasEntries ? <EventEntries event={event} /> : <UnloadedEventState query={query} />}
        {event.voidedAt === null && (
          <Button
            variant="secondary"
            icon="cancel"
            label={t('events.voiding.action')}
            onPress={() => setIsVoidSheetOpen(true)}
          />
        )}
      </ScrollContent>
      {isVoidSheetOpen && (
        <VoidEventSheet eventId={event.id} onClose={() => setIsVoidSheetOpen(false)} />
      )}
    </Screen>
  );
}
