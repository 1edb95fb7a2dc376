import type { ReactElement } from 'react';

import type { WorkOrder } from '../../../shared/api/types';
import { Banner } from '../../../shared/components';
import { BoundTextField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useRecord } from '../../../shared/store/hooks';
import { useCancellationForm } from '../viewmodels/useCancellationForm';

export function CancellationSheet({
  order,
  onClose,
}: {
  order: WorkOrder;
  onClose: () => void;
}): ReactElement {
  const form = useCancellationForm(order.id, onClose);
  const plan = useRecord('plans', order.planId);
  const title = t('orderDetail.cancellation.title');
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={title}
      submitVariant="destructive"
      offlineBehaviour="queued"
      onClose={onClose}
    >
      {plan?.active && (
        <Banner
          tone="warning"
          icon="calendar-sync-outline"
          message={t('orderDetail.cancellation.skipsCycle', { date: formatFullDate(plan.nextDue) })}
        />
      )}
      <BoundTextField
        form={form}
        name="note"
        multiline
        label={t('orderDetail.cancellation.note')}
      />
    </FormSheet>
  );
}
