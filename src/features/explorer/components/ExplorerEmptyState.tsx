import type { ReactElement } from 'react';

import { EmptyState, NoResultsState } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectCanPlan } from '../../../shared/store/selectors/session';
import type { SelectionViewModel } from '../viewmodels/useSelectionViewModel';

export function ExplorerEmptyState({ selection }: { selection: SelectionViewModel }): ReactElement {
  const navigation = useAppNavigation();
  const canPlan = useAppSelector(selectCanPlan);
  if (selection.totalCount > 0) {
    return <NoResultsState onClear={selection.clearFilter} />;
  }
  const heading = { icon: 'map-marker-plus-outline', title: t('explorer.empty.title') } as const;
  if (!canPlan) {
    return <EmptyState {...heading} message={t('explorer.empty.technicianMessage')} />;
  }
  return (
    <EmptyState
      {...heading}
      message={t('explorer.empty.message')}
      action={{
        label: t('explorer.empty.addSite'),
        icon: 'plus',
        onPress: () => navigation.navigate('ObjectForm', {}),
      }}
      secondaryAction={{
        label: t('explorer.empty.import'),
        icon: 'file-table-outline',
        onPress: () => navigation.navigate('Import'),
      }}
    />
  );
}
