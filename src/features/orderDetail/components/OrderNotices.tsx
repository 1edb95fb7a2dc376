import type { ReactElement } from 'react';

import type { WorkOrder } from '../../../shared/api/types';
import { Banner, OfflineBanner } from '../../../shared/components';
import { isUnfinished } from '../../../shared/domain/orders';
import { t } from '../../../shared/i18n';
import { formatInstant } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectIsOnline } from '../../../shared/store/selectors/session';

interface Props {
  order: WorkOrder;
  onPrint: () => void;
  onRetrySending: () => void;
}

function EmailNotice({ order, onRetrySending }: Props): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  const groupName = useRecord('recipients', order.recipientGroupId)?.name;
  if (order.emailStatus === 'failed') {
    return (
      <Banner
        tone="danger"
        icon="email-alert-outline"
        title={t('records.flags.sendFailed')}
        message={isOnline ? order.emailError : t('common.needsConnection')}
        action={isOnline ? { label: t('common.retry'), onPress: onRetrySending } : undefined}
      />
    );
  }
  if (order.emailStatus === 'pending') {
    return (
      <Banner tone="info" icon="email-fast-outline" message={t('orderDetail.email.pending')} />
    );
  }
  if (order.pdfSentAt) {
    const message = joinDetails(
      t('orderDetail.email.sent', { time: formatInstant(order.pdfSentAt) }),
      groupName,
    );
    return <Banner tone="success" icon="email-check-outline" message={message} />;
  }
  return null;
}

/** The banners above an order's content. */
export function OrderNotices(props: Props): ReactElement {
  const { order, onPrint } = props;
  const printer = useRecord('printers', order.printerId)?.name;
  return (
    <>
      <OfflineBanner behaviour={isUnfinished(order) ? 'queued' : 'readable'} />
      {order.status === 'done' && (
        <Banner icon="lock-outline" message={t('orderDetail.readOnly')} />
      )}
      {order.status === 'cancelled' && (
        <Banner
          icon="cancel"
          message={t('orderDetail.cancelledBecause', { note: order.cancelNote })}
        />
      )}
      <EmailNotice {...props} />
      {order.toPrint && (
        <Banner
          tone="warning"
          icon="printer-outline"
          message={printer ? t('printing.waitingForPrinter', { printer }) : t('printing.waiting')}
          action={{ label: t('printing.printNow'), onPress: onPrint }}
        />
      )}
      {order.skippedCycleCount > 0 && (
        <Banner
          tone="warning"
          icon="calendar-alert-outline"
          message={t('orderDetail.skippedCycles', { count: order.skippedCycleCount })}
        />
      )}
    </>
  );
}
