import type { ReactElement } from 'react';

import {
  EmptyState,
  GradientHeader,
  OfflineBanner,
  RecordList,
  Screen,
  Toolbar,
  Typography,
} from '../../../shared/components';
import { OrderCard } from '../../../shared/components/records/OrderCard';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useOpenOrder } from '../../../shared/navigation/useOpenOrder';
import { ReminderOffer } from '../../../shared/reminders/ReminderControls';
import { useMyWorkViewModel } from '../viewmodels/useMyWorkViewModel';

export function MyWorkScreen({ navigation }: ScreenProps<'MyWork'>): ReactElement {
  const { items, ownCount, unassignedCount } = useMyWorkViewModel();
  const openOrder = useOpenOrder();
  return (
    <Screen>
      <GradientHeader
        title={t('orders.myWork.title')}
        subtitle={t('orders.myWork.subtitle', { ownCount, unassignedCount })}
      />
      <Toolbar>
        <OfflineBanner behaviour="readable" />
        {ownCount > 0 && <ReminderOffer />}
      </Toolbar>
      <RecordList
        itemShape="card"
        data={items}
        getItemType={item => ('heading' in item ? 'heading' : 'order')}
        renderItem={({ item }) =>
          'heading' in item ? (
            <Typography role="heading" variant="heading">
              {item.heading}
            </Typography>
          ) : (
            <OrderCard order={item} onPress={openOrder} />
          )
        }
        emptyState={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('orders.myWork.empty.title')}
            message={t('orders.myWork.empty.message')}
            secondaryAction={{
              label: t('orders.myWork.empty.action'),
              onPress: () => navigation.navigate('WorkOrders'),
            }}
          />
        }
      />
    </Screen>
  );
}
