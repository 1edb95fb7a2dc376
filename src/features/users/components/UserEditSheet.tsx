import type { ReactElement } from 'react';

import type { User } from '../../../shared/api/types';
import { Banner } from '../../../shared/components';
import { BoundField, BoundTextField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useUserEditViewModel } from '../viewmodels/useUserEditViewModel';
import { RoleField } from './RoleField';

interface Props {
  user: User;
  onClose: () => void;
}

export function UserEditSheet({ user, onClose }: Props): ReactElement {
  const { form, isDemotingSelf } = useUserEditViewModel(user, onClose);
  return (
    <FormSheet
      form={form}
      title={t('users.editing.title')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <BoundTextField
        form={form}
        name="displayName"
        icon="account-outline"
        autoCapitalize="words"
        label={t('users.name')}
      />
      <BoundField form={form} name="role" render={field => <RoleField {...field} />} />
      {isDemotingSelf && <Banner tone="warning" message={t('users.editing.ownRoleWarning')} />}
    </FormSheet>
  );
}
