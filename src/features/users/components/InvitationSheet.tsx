import type { ReactElement } from 'react';

import { BoundField, BoundTextField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useInvitationForm } from '../viewmodels/useInvitationForm';
import { RoleField } from './RoleField';

export function InvitationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useInvitationForm(onClose);
  return (
    <FormSheet
      form={form}
      title={t('users.invitation.title')}
      submitLabel={t('users.invitation.submit')}
      submitIcon="send-outline"
      onClose={onClose}
    >
      <BoundTextField
        form={form}
        name="email"
        nextName="displayName"
        kind="email"
        autoComplete="off"
        icon="email-outline"
        label={t('auth.email')}
        hint={t('users.invitation.emailHint')}
      />
      <BoundTextField
        form={form}
        name="displayName"
        icon="account-outline"
        autoCapitalize="words"
        label={t('users.invitation.name')}
      />
      <BoundField form={form} name="role" render={field => <RoleField {...field} />} />
    </FormSheet>
  );
}
