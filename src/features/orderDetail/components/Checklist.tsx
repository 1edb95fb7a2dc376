import type { ReactElement } from 'react';

import type { WorkOrder } from '../../../shared/api/types';
import { ProgressBar, RowCard, Typography } from '../../../shared/components';
import { countMarkedSteps, isUnfinished } from '../../../shared/domain/orders';
import { t } from '../../../shared/i18n';
import { StepRow } from './StepRow';

export function Checklist({ order }: { order: WorkOrder }): ReactElement {
  const counts = { markedCount: countMarkedSteps(order), stepCount: order.stepResults.length };
  return (
    <RowCard
      title={t('orderDetail.checklist.title')}
      icon="format-list-checks"
      accessory={
        <Typography variant="caption" color="textSecondary">
          {t('orderDetail.checklist.progress', counts)}
        </Typography>
      }
      summary={
        <ProgressBar
          label={t('records.stepProgress', counts)}
          fraction={counts.markedCount / counts.stepCount}
        />
      }
    >
      {order.stepResults.map(step => (
        <StepRow
          key={step.id}
          orderId={order.id}
          objectId={order.objectId}
          step={step}
          isReadOnly={!isUnfinished(order)}
        />
      ))}
    </RowCard>
  );
}
