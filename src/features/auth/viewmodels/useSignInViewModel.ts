import { useState } from 'react';
import { z } from 'zod';

import { emailRule, type FormOf, passwordRule, useSubmitForm } from '../../../shared/forms';
import { useAnonymousApi } from '../../../shared/hooks/useAnonymousApi';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useSessionControls } from '../../../shared/session/SessionContext';
import { useDeviceSettings } from '../../../shared/settings/deviceSettings';
import { requestSession } from '../services/sessionRequests';

const signInSchema = z.object({ email: emailRule, password: passwordRule });

interface SignInViewModel {
  form: FormOf<typeof signInSchema>;
  hasSessionEnded: boolean;
  isServerSheetOpen: boolean;
  setIsServerSheetOpen: (isOpen: boolean) => void;
  openPasswordReset: () => void;
  openInvitation: () => void;
}

export function useSignInViewModel(): SignInViewModel {
  const api = useAnonymousApi();
  const navigation = useAppNavigation();
  const { serverUrl } = useDeviceSettings().settings;
  const { startSession, endedSessionEmail } = useSessionControls();
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(serverUrl === '');
  const form = useSubmitForm({
    schema: signInSchema,
    defaultValues: { email: endedSessionEmail ?? '', password: '' },
    save: async values => startSession({ ...(await requestSession(api, values)), serverUrl }),
  });

  /** Until a server is chosen, the returned function asks for one instead of running `action`. */
  function requireServer(action: () => void): () => void {
    return serverUrl === '' ? () => setIsServerSheetOpen(true) : action;
  }

  return {
    form: { ...form, submit: requireServer(form.submit) },
    hasSessionEnded: endedSessionEmail !== null,
    isServerSheetOpen,
    setIsServerSheetOpen,
    openPasswordReset: requireServer(() =>
      navigation.navigate('PasswordReset', { email: form.getValues('email') }),
    ),
    openInvitation: requireServer(() =>
      navigation.navigate('CodeConfirmation', {
        purpose: 'invitation',
        email: form.getValues('email'),
      }),
    ),
  };
}
