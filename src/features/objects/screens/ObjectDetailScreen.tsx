import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MaintenanceObject } from '../../../shared/api/types';
import {
  BottomBar,
  Button,
  Column,
  MissingRecordScreen,
  RecordList,
  Row,
  Screen,
  SegmentedControl,
  useHasRoomForFixedHeader,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectCanPlan } from '../../../shared/store/selectors/session';
import { spacing } from '../../../shared/theme';
import { ObjectHeader } from '../components/ObjectHeader';
import { ObjectOverview } from '../components/ObjectOverview';
import { ObjectSheets } from '../components/ObjectSheets';
import { TabFooter } from '../components/TabFooter';
import { TabItemView } from '../components/TabItemView';
import { useObjectDetailViewModel } from '../viewmodels/useObjectDetailViewModel';
import { useObjectMenuViewModel } from '../viewmodels/useObjectMenuViewModel';

function ObjectContent({ object }: { object: MaintenanceObject }): ReactElement {
  const objectId = object.id;
  const navigation = useAppNavigation();
  const isHeaderFixed = useHasRoomForFixedHeader();
  const canAddRecords = useAppSelector(selectCanPlan) && object.status !== 'retired';
  const menu = useObjectMenuViewModel(object);
  const viewModel = useObjectDetailViewModel(objectId);
  const { tab, setTab, tabOptions, items, historyPages } = viewModel;
  const header = <ObjectHeader object={object} onOpenMenu={() => menu.setSheet('menu')} />;
  return (
    <Screen>
      {isHeaderFixed && header}
      <RecordList
        data={items}
        itemShape="row"
        getItemType={item => item.kind}
        renderItem={({ item, index }) => (
          <TabItemView item={item} isFirst={index === 0} isLast={index === items.length - 1} />
        )}
        onEndReached={tab === 'history' ? historyPages.loadNextPage : undefined}
        ListHeaderComponent={
          <Column gap="md" style={styles.listHeader}>
            {!isHeaderFixed && <View style={styles.scrollingHeader}>{header}</View>}
            <ObjectOverview object={object} />
            <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
          </Column>
        }
        ListFooterComponent={
          <TabFooter objectId={objectId} canAddChild={canAddRecords} viewModel={viewModel} />
        }
        ListFooterComponentStyle={items.length > 0 && styles.listFooter}
      />
      <BottomBar>
        <Row>
          {canAddRecords && (
            <Button
              variant="secondary"
              label={t('objects.actions.addPlan')}
              onPress={() => navigation.navigate('PlanEditor', { objectId })}
            />
          )}
          <Button
            fill
            icon="plus"
            label={t('objects.actions.recordEvent')}
            onPress={() => navigation.navigate('EventEntry', { objectId })}
          />
        </Row>
      </BottomBar>
      <ObjectSheets object={object} {...menu} />
    </Screen>
  );
}

export function ObjectDetailScreen({ route }: ScreenProps<'ObjectDetail'>): ReactElement {
  const object = useRecord('objects', route.params.objectId);
  if (!object) {
    return <MissingRecordScreen title={t('records.object')} />;
  }
  return <ObjectContent key={object.id} object={object} />;
}

const styles = StyleSheet.create({
  scrollingHeader: { marginHorizontal: -spacing.lg, marginTop: -spacing.md },
  listHeader: { paddingBottom: spacing.md },
  listFooter: { paddingTop: spacing.md },
});
