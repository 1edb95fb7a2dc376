import type { ReactElement } from 'react';

import { Button, Row, Typography } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useOpenOrder } from '../../../shared/navigation/useOpenOrder';
import { type Conflict, useConflictViewModel } from '../viewmodels/useConflictViewModel';
import { NoticeCard } from './NoticeCard';

export function ConflictCard({ conflict }: { conflict: Conflict }): ReactElement {
  const openOrder = useOpenOrder();
  const { title, message, orderId, dismissNotice } = useConflictViewModel(conflict);
  return (
    <NoticeCard title={title} tone="warning">
      <Typography>{message}</Typography>
      <Row>
        {orderId !== undefined && (
          <Button
            variant="secondary"
            label={t('sync.conflict.openOrder')}
            onPress={() => openOrder(orderId)}
          />
        )}
        <Button fill label={t('sync.conflict.dismiss')} onPress={dismissNotice.run} />
      </Row>
    </NoticeCard>
  );
}
