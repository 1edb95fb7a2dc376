import { z } from 'zod';

import { useToast } from '../../../shared/components';
import {
  buildRequiredTextRule,
  emailRule,
  type FormOf,
  newPasswordRule,
  optionalNameRule,
  useSubmitForm,
} from '../../../shared/forms';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { useAnonymousApi } from '../../../shared/hooks/useAnonymousApi';
import { t } from '../../../shared/i18n';
import { useSessionControls } from '../../../shared/session/SessionContext';
import { useDeviceSettings } from '../../../shared/settings/deviceSettings';
import { confirmCode, requestResetCode } from '../services/sessionRequests';

const confirmationSchema = z.object({
  email: emailRule,
  code: buildRequiredTextRule(64),
  displayName: optionalNameRule,
  password: newPasswordRule,
});

interface CodeConfirmationViewModel {
  form: FormOf<typeof confirmationSchema>;
  resendResetCode: Action;
}

export function useCodeConfirmationViewModel(initialEmail = ''): CodeConfirmationViewModel {
  const api = useAnonymousApi();
  const showToast = useToast();
  const { serverUrl } = useDeviceSettings().settings;
  const { startSession } = useSessionControls();

  const form = useSubmitForm({
    schema: confirmationSchema,
    defaultValues: { email: initialEmail, code: '', displayName: '', password: '' },
    save: async values => startSession({ ...(await confirmCode(api, values)), serverUrl }),
  });

  const resendResetCode = useAction(async () => {
    if (await form.trigger('email', { shouldFocus: true })) {
      await requestResetCode(api, form.getValues('email'));
      form.resetField('code');
      showToast(t('auth.resetRequest.resent'));
    }
  });

  return { form, resendResetCode };
}
