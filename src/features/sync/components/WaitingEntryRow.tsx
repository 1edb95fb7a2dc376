import type { ReactElement } from 'react';

import { CardSegment, Icon, ListRow } from '../../../shared/components';
import { formatTimeOrDay } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import type { QueueEntry } from '../../../shared/store/queue';
import type { RowPosition } from '../viewmodels/syncItems';
import { useOperationDescription } from '../viewmodels/useOperationDescription';

export function WaitingEntryRow({
  entry: { operation },
  position,
}: {
  entry: QueueEntry;
  position: RowPosition;
}): ReactElement {
  const { icon, title, content, details } = useOperationDescription(operation);
  return (
    <CardSegment {...position}>
      <ListRow
        icon={icon}
        title={title}
        subtitle={joinDetails(formatTimeOrDay(operation.recordedAt), content, details)}
        trailing={<Icon name="cloud-upload-outline" />}
      />
    </CardSegment>
  );
}
