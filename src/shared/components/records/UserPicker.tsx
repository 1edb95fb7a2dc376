import type { ReactElement } from 'react';

import type { User } from '../../api/types';
import { normalizeSearchText } from '../../domain/text';
import { t } from '../../i18n';
import { useAppSelector, useRecord } from '../../store/hooks';
import { selectActiveUsers } from '../../store/selectors/users';
import { Avatar, type FieldFrameProps, PickerField, PickerRow } from '..';
import { type RecordPickerProps, RecordPickerSheet } from './RecordPickerSheet';

export function getUserSearchText(user: User): string {
  return normalizeSearchText(user.displayName);
}

interface PickerProps extends RecordPickerProps {
  /** A user who is not offered. */
  excludedId?: string;
}

export function UserPickerSheet({ excludedId, ...props }: PickerProps): ReactElement {
  const users = useAppSelector(selectActiveUsers);
  return (
    <RecordPickerSheet
      {...props}
      items={users.filter(user => user.id !== excludedId)}
      getSearchText={getUserSearchText}
      renderRow={(user, selection) => (
        <PickerRow
          {...selection}
          title={user.displayName}
          subtitle={t(`records.roles.${user.role}`)}
          leading={<Avatar name={user.displayName} />}
        />
      )}
    />
  );
}

type FieldProps = FieldFrameProps & Omit<PickerProps, 'title' | 'onClose'>;

export function UserField({
  value,
  onChange,
  isClearable,
  excludedId,
  ...frameProps
}: FieldProps): ReactElement {
  const user = useRecord('users', value);
  return (
    <PickerField
      {...frameProps}
      icon="account-outline"
      valueText={user?.displayName}
      placeholder={isClearable ? t('records.unassigned') : undefined}
      renderPicker={closePicker => (
        <UserPickerSheet
          title={frameProps.label}
          onClose={closePicker}
          {...{ value, onChange, isClearable, excludedId }}
        />
      )}
    />
  );
}
