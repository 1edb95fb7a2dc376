import { z } from 'zod';

import { type FormOf, newPasswordRule, passwordRule, useSubmitForm } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { changeOwnPassword } from '../services/settingsRequests';

const passwordSchema = z.object({ currentPassword: passwordRule, newPassword: newPasswordRule });

export function usePasswordForm(onSaved: () => void): FormOf<typeof passwordSchema> {
  const session = useSession();
  return useSubmitForm({
    schema: passwordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    save: values => changeOwnPassword(session, values),
    successMessage: t('settings.password.saved'),
    onSaved,
  });
}
