import type { ReactElement } from 'react';

import {
  ActionSheet,
  CardSegment,
  EmptyState,
  FloatingButton,
  GradientHeader,
  NoResultsState,
  OfflineBanner,
  RecordList,
  Screen,
  SearchField,
  Toolbar,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { DeactivationSheet } from '../components/DeactivationSheet';
import { InvitationSheet } from '../components/InvitationSheet';
import { UserEditSheet } from '../components/UserEditSheet';
import { UserRow } from '../components/UserRow';
import { useUserActions } from '../viewmodels/useUserActions';
import { useUsersViewModel } from '../viewmodels/useUsersViewModel';

export function UsersScreen(): ReactElement {
  const { summary, isOnlyUser, query, setQuery, matchingUsers } = useUsersViewModel();
  const { sheet, setSheet, listActions } = useUserActions();
  const closeSheet = (): void => setSheet(null);

  function openInvitationForm(): void {
    // The search would hide the invited user.
    setQuery('');
    setSheet({ name: 'invitation' });
  }

  return (
    <Screen>
      <GradientHeader title={t('users.title')} subtitle={summary} />
      <Toolbar>
        <OfflineBanner behaviour="readable" />
        <SearchField label={t('users.search')} value={query} onChange={setQuery} />
      </Toolbar>
      <RecordList
        itemShape="row"
        data={matchingUsers}
        emptyState={<NoResultsState onClear={() => setQuery('')} />}
        renderItem={({ item: user, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matchingUsers.length - 1}>
            <UserRow user={user} onPress={() => setSheet({ name: 'actions', user })} />
          </CardSegment>
        )}
        ListFooterComponent={
          isOnlyUser && query === '' ? (
            <EmptyState
              icon="account-multiple-plus-outline"
              title={t('users.noColleagues.title')}
              message={t('users.noColleagues.message')}
            />
          ) : null
        }
      />
      <FloatingButton
        isLabelVisible
        icon="account-plus-outline"
        label={t('users.invitation.title')}
        onPress={openInvitationForm}
      />
      {sheet?.name === 'invitation' && <InvitationSheet onClose={closeSheet} />}
      {sheet?.name === 'actions' && (
        <ActionSheet
          title={sheet.user.displayName}
          actions={listActions(sheet.user)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'editing' && <UserEditSheet user={sheet.user} onClose={closeSheet} />}
      {sheet?.name === 'deactivation' && (
        <DeactivationSheet user={sheet.user} onClose={closeSheet} />
      )}
    </Screen>
  );
}
