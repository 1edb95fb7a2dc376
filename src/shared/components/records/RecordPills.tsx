import type { ReactElement } from 'react';

import type { MaintenanceObject, ObjectStatus, OrderStatus, WorkOrder } from '../../api/types';
import { getCalibrationState } from '../../domain/objects';
import { t } from '../../i18n';
import { formatFullDate } from '../../i18n/formatDates';
import { useAppSelector } from '../../store/hooks';
import { selectWaitingRecordIds } from '../../store/selectors/queue';
import { selectToday } from '../../store/selectors/session';
import { Pill } from '..';
import { OBJECT_STATUS_TONES, ORDER_STATUS_TONES } from './appearance';

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactElement {
  return (
    <Pill hasDot tone={ORDER_STATUS_TONES[status]} label={t(`records.orderStatuses.${status}`)} />
  );
}

export function ObjectStatusPill({ status }: { status: ObjectStatus }): ReactElement {
  return (
    <Pill hasDot tone={OBJECT_STATUS_TONES[status]} label={t(`records.objectStatuses.${status}`)} />
  );
}

/** Marks an order, event or resource while a change of it is in the queue. */
export function WaitingPill({ recordId }: { recordId: string }): ReactElement | null {
  const isWaiting = useAppSelector(state => selectWaitingRecordIds(state).has(recordId));
  return isWaiting ? (
    <Pill tone="warning" icon="cloud-upload-outline" label={t('records.flags.waiting')} />
  ) : null;
}

export function OutOfLimitPill(): ReactElement {
  return <Pill tone="danger" icon="gauge" label={t('records.flags.outOfLimit')} />;
}

/** The pills for everything about `order` that needs attention. Put them in a wrapping `Row`. */
export function OrderFlagPills({ order }: { order: WorkOrder }): ReactElement {
  return (
    <>
      {order.hasOutOfLimit && <OutOfLimitPill />}
      {order.hasFailedStep && (
        <Pill tone="danger" icon="close-circle-outline" label={t('records.flags.failedStep')} />
      )}
      {order.emailStatus === 'failed' && (
        <Pill tone="danger" icon="email-alert-outline" label={t('records.flags.sendFailed')} />
      )}
      {order.toPrint && (
        <Pill tone="warning" icon="printer-outline" label={t('records.flags.toPrint')} />
      )}
    </>
  );
}

export function CalibrationPill({ object }: { object: MaintenanceObject }): ReactElement | null {
  const state = getCalibrationState(object, useAppSelector(selectToday));
  if (state === 'not_required') {
    return null;
  }
  if (state === 'valid' && object.calibratedUntil) {
    const date = formatFullDate(object.calibratedUntil);
    return (
      <Pill
        tone="success"
        icon="check-decagram-outline"
        label={t('records.calibratedUntil', { date })}
      />
    );
  }
  return (
    <Pill
      tone={state === 'never' ? 'warning' : 'danger'}
      icon="alert-decagram-outline"
      label={t(`records.calibrationStates.${state}`)}
    />
  );
}
