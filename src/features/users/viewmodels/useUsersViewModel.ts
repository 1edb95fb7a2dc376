import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';

import type { User } from '../../../shared/api/types';
import { groupBy, memoizeByRecord } from '../../../shared/domain/collections';
import { filterBySearch, normalizeSearchText } from '../../../shared/domain/text';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectUsersByName } from '../../../shared/store/selectors/users';
import { getUserStatus, USER_STATUSES } from '../domain/userStatus';

interface UsersViewModel {
  summary: string;
  isOnlyUser: boolean;
  query: string;
  setQuery: (query: string) => void;
  matchingUsers: readonly User[];
}

const getUserSearchText = memoizeByRecord((user: User) =>
  normalizeSearchText(
    joinDetails(
      user.displayName,
      user.email,
      t(`records.roles.${user.role}`),
      t(`users.statuses.${getUserStatus(user)}`),
    ),
  ),
);

const selectStatusGroups = createSelector([selectUsersByName], users => {
  const usersByStatus = groupBy(users, getUserStatus);
  const groups = USER_STATUSES.map(status => ({ status, users: usersByStatus.get(status) ?? [] }));
  return groups.filter(group => group.users.length > 0);
});

export function useUsersViewModel(): UsersViewModel {
  const groups = useAppSelector(selectStatusGroups);
  const [query, setQuery] = useState('');
  const allUsers = groups.flatMap(group => group.users);
  return {
    summary: joinDetails(
      ...groups.map(({ status, users }) => t(`users.counts.${status}`, { count: users.length })),
    ),
    isOnlyUser: allUsers.length === 1,
    query,
    setQuery,
    matchingUsers: filterBySearch(allUsers, query, getUserSearchText),
  };
}
