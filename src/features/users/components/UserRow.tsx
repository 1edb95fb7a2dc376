import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { User } from '../../../shared/api/types';
import { Avatar, ListRow, Pill, Row } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectUserId } from '../../../shared/store/selectors/session';
import { spacing } from '../../../shared/theme';
import { getUserStatus } from '../domain/userStatus';

export function UserRow({ user, onPress }: { user: User; onPress: () => void }): ReactElement {
  const isSelf = useAppSelector(selectUserId) === user.id;
  const status = getUserStatus(user);
  const roleLabel = t(`records.roles.${user.role}`);
  const statusText = t(`users.statuses.${status}`);
  return (
    <ListRow
      aria-label={joinDetails(user.displayName, roleLabel, statusText, user.email)}
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      subtitle={user.email ?? undefined}
      hasChevron
      onPress={onPress}
      style={styles.row}
    >
      <Row wrap gap="xs" style={styles.pills}>
        <Pill label={roleLabel} tone={user.active ? 'primary' : 'neutral'} />
        {status !== 'active' && (
          <Pill hasDot label={statusText} tone={status === 'invited' ? 'warning' : 'neutral'} />
        )}
        {isSelf && <Pill label={t('users.you')} tone="success" />}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  pills: { marginTop: spacing.xs },
});
