import { z } from 'zod';

import { emailRule, type FormOf, useSubmitForm } from '../../../shared/forms';
import { useAnonymousApi } from '../../../shared/hooks/useAnonymousApi';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { requestResetCode } from '../services/sessionRequests';

const resetSchema = z.object({ email: emailRule });

export function usePasswordResetForm(initialEmail = ''): FormOf<typeof resetSchema> {
  const api = useAnonymousApi();
  const navigation = useAppNavigation();
  return useSubmitForm({
    schema: resetSchema,
    defaultValues: { email: initialEmail },
    save: async ({ email }) => {
      await requestResetCode(api, email);
      return email;
    },
    onSaved: email => navigation.replace('CodeConfirmation', { purpose: 'reset', email }),
  });
}
