import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { type IconName, ListRow, RowCard } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectRemainingSetupSteps, type SetupStep } from '../viewmodels/homeSelectors';

/** Lists what an administrator still has to do before orders can be generated and completed. */
export function SetupCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const steps = useAppSelector(selectRemainingSetupSteps, shallowEqual);
  if (steps.length === 0) {
    return null;
  }
  const rows: Record<SetupStep, { icon: IconName; onPress: () => void }> = {
    objects: {
      icon: 'map-marker-plus-outline',
      onPress: () => navigation.navigate('ObjectExplorer'),
    },
    plans: { icon: 'calendar-sync-outline', onPress: () => navigation.navigate('Plans') },
    codes: {
      icon: 'tag-outline',
      onPress: () => navigation.navigate('CodeLists', { list: 'feedback' }),
    },
    users: { icon: 'account-plus-outline', onPress: () => navigation.navigate('Users') },
  };
  return (
    <RowCard title={t('home.setup.title')} icon="flag-checkered">
      {steps.map(step => (
        <ListRow
          key={step}
          title={t(`home.setup.${step}.title`)}
          subtitle={t(`home.setup.${step}.message`)}
          hasChevron
          {...rows[step]}
        />
      ))}
    </RowCard>
  );
}
