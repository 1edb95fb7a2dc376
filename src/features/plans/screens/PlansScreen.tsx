import type { ReactElement } from 'react';

import {
  CardSegment,
  FloatingButton,
  GradientHeader,
  NoResultsState,
  OfflineBanner,
  RecordList,
  Screen,
  SearchField,
  Toolbar,
} from '../../../shared/components';
import { PlanRow } from '../../../shared/components/records/PlanRow';
import { ScanButton } from '../../../shared/components/records/ScanButton';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { NoPlansState } from '../components/NoPlansState';
import { usePlanListViewModel } from '../viewmodels/usePlanListViewModel';

export function PlansScreen({ navigation }: ScreenProps<'Plans'>): ReactElement {
  const { query, setQuery, matchingPlans, activeCount, inactiveCount, hasPlans, canPlan } =
    usePlanListViewModel();
  return (
    <Screen>
      <GradientHeader
        title={t('plans.title')}
        subtitle={joinDetails(
          t('plans.activeCount', { count: activeCount }),
          inactiveCount > 0 && t('plans.inactiveCount', { count: inactiveCount }),
        )}
      />
      <Toolbar>
        <OfflineBanner behaviour="readable" />
        {hasPlans && (
          <SearchField
            label={t('plans.search')}
            value={query}
            onChange={setQuery}
            accessory={<ScanButton />}
          />
        )}
      </Toolbar>
      <RecordList
        itemShape="row"
        data={matchingPlans}
        emptyState={hasPlans ? <NoResultsState onClear={() => setQuery('')} /> : <NoPlansState />}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matchingPlans.length - 1}>
            <PlanRow plan={item} showObject />
          </CardSegment>
        )}
      />
      {canPlan && hasPlans && (
        <FloatingButton
          label={t('plans.add')}
          onPress={() => navigation.navigate('PlanEditor', {})}
        />
      )}
    </Screen>
  );
}
