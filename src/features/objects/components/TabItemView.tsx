import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MaintenanceObject } from '../../../shared/api/types';
import { CardSegment, ListRow, Row } from '../../../shared/components';
import { OBJECT_TYPE_ICONS } from '../../../shared/components/records/appearance';
import { PlanRow } from '../../../shared/components/records/PlanRow';
import { CalibrationPill, ObjectStatusPill } from '../../../shared/components/records/RecordPills';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme';
import type { TabItem } from '../viewmodels/useObjectDetailViewModel';
import { TimelineRow } from './TimelineRow';
import { TrendCard } from './TrendCard';

function ChildRow({ child }: { child: MaintenanceObject }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      hasChevron
      title={child.name}
      subtitle={joinDetails(child.code, t(`records.objectTypes.${child.type}`))}
      icon={OBJECT_TYPE_ICONS[child.type]}
      iconTone={child.status === 'retired' ? 'neutral' : 'primary'}
      onPress={() => navigation.push('ObjectDetail', { objectId: child.id })}
    >
      <Row wrap gap="xs">
        {child.status !== 'active' && <ObjectStatusPill status={child.status} />}
        <CalibrationPill object={child} />
      </Row>
    </ListRow>
  );
}

interface Props {
  item: TabItem;
  isFirst: boolean;
  isLast: boolean;
}

export function TabItemView({ item, ...position }: Props): ReactElement {
  switch (item.kind) {
    case 'history':
      return <TimelineRow item={item} {...position} />;
    case 'plan':
      return (
        <CardSegment {...position}>
          <PlanRow plan={item.plan} />
        </CardSegment>
      );
    case 'child':
      return (
        <CardSegment {...position}>
          <ChildRow child={item.child} />
        </CardSegment>
      );
    case 'trend':
      return (
        <View style={!position.isFirst && styles.spaced}>
          <TrendCard trend={item.trend} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  spaced: { paddingTop: spacing.md },
});
