import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { WorkOrder } from '../../../shared/api/types';
import {
  Banner,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  ListRow,
  OfflineBanner,
  ReplicaLoadingState,
  Row,
  RowCard,
  Screen,
  ScrollContent,
  TextButton,
  Typography,
} from '../../../shared/components';
import { OrderCard } from '../../../shared/components/records/OrderCard';
import { useSyncRefresh } from '../../../shared/hooks/useSyncRefresh';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useOpenOrder } from '../../../shared/navigation/useOpenOrder';
import { spacing } from '../../../shared/theme';
import { FirstSyncProgress } from '../components/FirstSyncProgress';
import { HomeHeader } from '../components/HomeHeader';
import { MenuGrid } from '../components/MenuGrid';
import { SetupCard } from '../components/SetupCard';
import { useHomeViewModel } from '../viewmodels/useHomeViewModel';

function NextOrder({ order }: { order: WorkOrder | undefined }): ReactElement {
  const openOrder = useOpenOrder();
  if (order) {
    return <OrderCard order={order} onPress={openOrder} />;
  }
  return (
    <RowCard>
      <ListRow
        icon="check-all"
        iconTone="success"
        title={t('home.nothingNext.title')}
        subtitle={t('home.nothingNext.message')}
      />
    </RowCard>
  );
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { isReplicaComplete, isAdmin, rejectedCount, draftCount, nextOrder } = useHomeViewModel();
  const refresh = useSyncRefresh();
  return (
    <Screen>
      <HomeHeader />
      <ScrollContent refreshControl={<RefreshControl {...refresh} />}>
        {isReplicaComplete && <OfflineBanner behaviour="readable" />}
        {rejectedCount > 0 && (
          <Banner
            tone="danger"
            message={t('home.notSaved', { count: rejectedCount })}
            action={{ label: t('home.review'), onPress: () => navigation.navigate('Sync') }}
          />
        )}
        {draftCount > 0 && (
          <Banner
            tone="warning"
            icon="file-edit-outline"
            message={t('home.drafts', { count: draftCount })}
            action={{
              label: t('home.resumeDraft'),
              onPress: () => navigation.navigate('EventEntry'),
            }}
          />
        )}
        <FirstSyncProgress />
        {isReplicaComplete && isAdmin && <SetupCard />}
        <Typography role="heading" variant="heading">
          {t('home.upNext')}
        </Typography>
        {isReplicaComplete ? (
          <NextOrder order={nextOrder} />
        ) : (
          <ReplicaLoadingState shape="card" itemCount={1} />
        )}
        <Row justify="space-between">
          <Typography role="heading" variant="heading">
            {t('home.menu')}
          </Typography>
          <TextButton
            label={t('home.customise')}
            onPress={() => navigation.navigate('MenuSettings')}
          />
        </Row>
        <MenuGrid />
        <View style={styles.buttonClearance} />
      </ScrollContent>
      <FloatingButton
        isLabelVisible
        icon="qrcode-scan"
        label={t('common.scan')}
        onPress={() => navigation.navigate('Scan')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttonClearance: { height: FLOATING_BUTTON_CLEARANCE - spacing.xxxl },
});
