import type { ReactElement } from 'react';

import type { Event } from '../../../shared/api/types';
import { GradientHeader, HeaderCard } from '../../../shared/components';
import { HeaderObjectLink } from '../../../shared/components/records/HeaderObjectLink';
import { t } from '../../../shared/i18n';
import { formatInstant } from '../../../shared/i18n/formatDates';

export function EventHeader({ event }: { event: Event }): ReactElement {
  return (
    <GradientHeader
      title={t(`records.eventTypes.${event.type}`)}
      subtitle={formatInstant(event.occurredAt)}
    >
      <HeaderCard>
        <HeaderObjectLink objectId={event.objectId} />
      </HeaderCard>
    </GradientHeader>
  );
}
