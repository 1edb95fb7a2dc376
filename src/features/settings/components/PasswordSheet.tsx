import type { ReactElement } from 'react';

import { BoundTextField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { usePasswordForm } from '../viewmodels/usePasswordForm';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = usePasswordForm(onClose);
  return (
    <FormSheet
      form={form}
      title={t('settings.password.title')}
      submitLabel={t('settings.password.submit')}
      onClose={onClose}
    >
      <BoundTextField
        form={form}
        name="currentPassword"
        nextName="newPassword"
        kind="password"
        icon="lock-outline"
        label={t('settings.password.current')}
      />
      <BoundTextField
        form={form}
        name="newPassword"
        kind="newPassword"
        icon="lock-reset"
        label={t('auth.newPassword')}
        hint={t('auth.newPasswordHint')}
        submitsOnReturn
      />
    </FormSheet>
  );
}
