import type { ReactElement } from 'react';

import type { Role } from '../../../shared/api/types';
import { ChipField, type FieldBinding } from '../../../shared/components';
import { t } from '../../../shared/i18n';

const ROLE_OPTIONS = (['technician', 'planner', 'admin'] as const).map(value => ({
  value,
  label: t(`records.roles.${value}`),
}));

export function RoleField(binding: FieldBinding<Role>): ReactElement {
  return (
    <ChipField
      {...binding}
      label={t('users.role')}
      hint={t(`users.roleDescriptions.${binding.value}`)}
      options={ROLE_OPTIONS}
    />
  );
}
