import { useState } from 'react';
import { z } from 'zod';

import { emailRule, type FormOf, useSubmitForm } from '../../../shared/forms';
import { useAnonymousApi } from '../../../shared/hooks/useAnonymousApi';
import { t } from '../../../shared/i18n';
import { useSessionControls } from '../../../shared/session/SessionContext';
import { useDeviceSettings } from '../../../shared/settings/deviceSettings';
import { requestSession } from '../services/sessionRequests';

const signInSchema = z.object({
  email: emailRule,
  password: z.string().min(1, t('forms.required')),
});

interface SignInViewModel {
  form: FormOf<typeof signInSchema>;
  serverUrl: string;
  hasSessionEnded: boolean;
  isServerSheetOpen: boolean;
  setIsServerSheetOpen: (isOpen: boolean) => void;
}

export function useSignInViewModel(): SignInViewModel {
  const api = useAnonymousApi();
  const { serverUrl } = useDeviceSettings().settings;
  const { startSession, endedSessionEmail } = useSessionControls();
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(serverUrl === '');
  const form = useSubmitForm({
    schema: signInSchema,
    defaultValues: { email: endedSessionEmail ?? '', password: '' },
    save: async values => startSession({ ...(await requestSession(api, values)), serverUrl }),
  });
  return {
    form: serverUrl === '' ? { ...form, submit: () => setIsServerSheetOpen(true) } : form,
    serverUrl,
    hasSessionEnded: endedSessionEmail !== null,
    isServerSheetOpen,
    setIsServerSheetOpen,
  };
}
