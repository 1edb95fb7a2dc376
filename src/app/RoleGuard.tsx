import type { ReactElement } from 'react';

import { EmptyState, FlatHeader, Screen, ScrollContent } from '../shared/components';
import { t } from '../shared/i18n';
import { canOpenRoute } from '../shared/navigation/access';
import { useAppNavigation } from '../shared/navigation/routes';
import { useAppSelector } from '../shared/store/hooks';
import { selectCurrentUser } from '../shared/store/selectors/session';
import type { GuardProps } from './ScreenStack';

/** Replaces a screen that the user's role may not open, also when the role changes meanwhile. */
export function RoleGuard({ routeName, children }: GuardProps): ReactElement {
  const navigation = useAppNavigation();
  const isAllowed = useAppSelector(state => canOpenRoute(selectCurrentUser(state).role, routeName));
  if (isAllowed) {
    return children;
  }
  return (
    <Screen>
      <FlatHeader title={t('common.noPermission.header')} />
      <ScrollContent>
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t('common.noPermission.title')}
          message={t('common.noPermission.message')}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
