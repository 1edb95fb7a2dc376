import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Event, WorkOrder } from '../../../shared/api/types';
import { Pill, Row } from '../../../shared/components';
import {
  OrderFlagPills,
  OutOfLimitPill,
  WaitingPill,
} from '../../../shared/components/records/RecordPills';
import { RESOURCE_KIND_ICONS } from '../../../shared/components/resources';
import { isUnfinished } from '../../../shared/domain/orders';
import { sumMinutes } from '../../../shared/domain/resources';
import { t } from '../../../shared/i18n';
import { formatCode, formatMinutes } from '../../../shared/i18n/formatRecords';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectAttachmentsOfParent } from '../../../shared/store/selectors/attachments';
import { selectResourcesOfParent } from '../../../shared/store/selectors/resources';
import { selectToday } from '../../../shared/store/selectors/session';
import { spacing } from '../../../shared/theme';
import type { HistoryEntry } from '../domain/history';

function OrderPills({ order }: { order: WorkOrder }): ReactElement {
  const today = useAppSelector(selectToday);
  return (
    <>
      {isUnfinished(order) && order.dueDate < today && (
        <Pill tone="danger" icon="alert-circle-outline" label={t('objects.history.overdue')} />
      )}
      <OrderFlagPills order={order} />
      {order.skippedCycleCount > 0 && (
        <Pill
          tone="warning"
          label={t('objects.history.skippedCycles', { count: order.skippedCycleCount })}
        />
      )}
    </>
  );
}

function EventPills({
  event,
  hasOutOfLimit,
}: {
  event: Event;
  hasOutOfLimit: boolean;
}): ReactElement {
  const faultCode = useRecord('codes', event.faultCodeId);
  return (
    <>
      {event.voidedAt !== null && (
        <Pill tone="neutral" icon="cancel" label={t('objects.history.voided')} />
      )}
      {faultCode && <Pill label={formatCode(faultCode)} />}
      {hasOutOfLimit && <OutOfLimitPill />}
    </>
  );
}

/** The flags of `entry`, and the totals of its resources and photos. */
export function EntryPills({ entry }: { entry: HistoryEntry }): ReactElement {
  const { id, serverDetails } = entry;
  const resources = useAppSelector(
    state => serverDetails?.resources ?? selectResourcesOfParent(state, id),
  );
  const photoCount = useAppSelector(
    state => serverDetails?.attachmentCount ?? selectAttachmentsOfParent(state, id).length,
  );
  const totalMinutes = sumMinutes(resources);
  const partCount = resources.filter(resource => resource.kind === 'part').length;
  const hasOutOfLimit = resources.some(resource => resource.outOfLimit);
  return (
    <Row wrap gap="xs" style={styles.pills}>
      {entry.type === 'order' && <OrderPills order={entry.record} />}
      {entry.type === 'event' && <EventPills event={entry.record} hasOutOfLimit={hasOutOfLimit} />}
      <WaitingPill recordId={id} />
      {totalMinutes > 0 && (
        <Pill tone="neutral" icon={RESOURCE_KIND_ICONS.time} label={formatMinutes(totalMinutes)} />
      )}
      {partCount > 0 && (
        <Pill
          tone="neutral"
          icon={RESOURCE_KIND_ICONS.part}
          label={t('objects.history.partCount', { count: partCount })}
        />
      )}
      {photoCount > 0 && (
        <Pill
          tone="neutral"
          icon="image-outline"
          label={t('objects.history.photoCount', { count: photoCount })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { paddingTop: spacing.xs },
});
