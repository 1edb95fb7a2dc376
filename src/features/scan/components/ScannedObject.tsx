import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MaintenanceObject } from '../../../shared/api/types';
import {
  BottomBar,
  Button,
  Column,
  EmptyState,
  IconButton,
  ListRow,
  RecordList,
  Row,
  RowCard,
  Typography,
} from '../../../shared/components';
import { buildObjectRowProps } from '../../../shared/components/records/objectRowProps';
import { OrderCard } from '../../../shared/components/records/OrderCard';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useOpenOrder } from '../../../shared/navigation/useOpenOrder';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectObjects } from '../../../shared/store/selectors/objects';
import { spacing } from '../../../shared/theme';
import { selectOrdersOfScannedObject } from '../viewmodels/scanSelectors';

interface Props {
  object: MaintenanceObject;
  onScanAgain: () => void;
}

export function ScannedObject({ object, onScanAgain }: Props): ReactElement {
  const objectId = object.id;
  const navigation = useAppNavigation();
  const openOrder = useOpenOrder();
  const objects = useAppSelector(selectObjects);
  const orders = useAppSelector(state => selectOrdersOfScannedObject(state, objectId));
  return (
    <>
      <RecordList
        itemShape="card"
        data={orders}
        renderItem={({ item }) => <OrderCard order={item} onPress={openOrder} />}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            <RowCard>
              <ListRow
                {...buildObjectRowProps(objects, object)}
                hasChevron
                onPress={() => navigation.navigate('ObjectDetail', { objectId })}
              />
            </RowCard>
            {orders.length > 0 && (
              <Typography role="heading" variant="heading">
                {t('scan.result.orders', { count: orders.length })}
              </Typography>
            )}
          </Column>
        }
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            tone="success"
            title={t('scan.result.emptyTitle')}
            message={t('scan.result.emptyMessage')}
          />
        }
      />
      <BottomBar>
        <Row>
          <IconButton
            variant="outlined"
            icon="qrcode-scan"
            label={t('scan.again')}
            onPress={onScanAgain}
          />
          <Button
            fill
            icon="alert-plus-outline"
            label={t('scan.result.recordEvent')}
            onPress={() => navigation.navigate('EventEntry', { objectId })}
          />
        </Row>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
