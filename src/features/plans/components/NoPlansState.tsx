import type { ReactElement } from 'react';

import { EmptyState } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectObjects } from '../../../shared/store/selectors/objects';
import { selectCanPlan } from '../../../shared/store/selectors/session';

const HEADING = { icon: 'calendar-sync-outline', title: t('plans.empty.title') } as const;

export function NoPlansState(): ReactElement {
  const navigation = useAppNavigation();
  const canPlan = useAppSelector(selectCanPlan);
  const hasObjects = useAppSelector(state => selectObjects(state).size > 0);
  if (!canPlan) {
    return <EmptyState {...HEADING} message={t('plans.empty.askPlanner')} />;
  }
  if (!hasObjects) {
    return (
      <EmptyState
        {...HEADING}
        message={t('plans.empty.needsObject')}
        action={{
          label: t('plans.empty.addObject'),
          icon: 'plus',
          onPress: () => navigation.navigate('ObjectForm', {}),
        }}
      />
    );
  }
  return (
    <EmptyState
      {...HEADING}
      message={t('plans.empty.message')}
      action={{
        label: t('plans.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('PlanEditor', {}),
      }}
    />
  );
}
