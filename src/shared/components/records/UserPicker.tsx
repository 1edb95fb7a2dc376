import type { ReactElement } from 'react';

import type { User } from '../../api/types';
import { normalizeSearchText } from '../../domain/text';
import { t } from '../../i18n';
import { useAppSelector, useRecord } from '../../store/hooks';
import { selectActiveUsers } from '../../store/selectors/users';
import { Avatar, type FieldFrameProps, PickerField, PickerRow } from '..';
import { type RecordPickerProps, RecordPickerSheet } from './RecordPickerSheet';

function getUserSearchText(user: User): string {
  return normalizeSearchText(user.displayName);
}

export function UserPickerSheet(props: RecordPickerProps): ReactElement {
  return (
    <RecordPickerSheet
      {...props}
      items={useAppSelector(selectActiveUsers)}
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

type FieldProps = FieldFrameProps & Omit<RecordPickerProps, 'title' | 'onClose'>;

export function UserField({
  value,
  onChange,
  isClearable,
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
          {...{ value, onChange, isClearable }}
        />
      )}
    />
  );
}
