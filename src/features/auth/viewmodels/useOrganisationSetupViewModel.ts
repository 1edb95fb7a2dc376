import { z } from 'zod';

import { type FormOf, nameRule, useSubmitForm } from '../../../shared/forms';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { useSession, useSessionControls } from '../../../shared/session/SessionContext';
import { createOrganisation } from '../services/sessionRequests';

const organisationSchema = z.object({ name: nameRule, timeZone: z.string() });

interface OrganisationSetupViewModel {
  form: FormOf<typeof organisationSchema>;
  signOut: Action;
}

export function useOrganisationSetupViewModel(): OrganisationSetupViewModel {
  const session = useSession();
  const { startSession, signOut } = useSessionControls();
  const form = useSubmitForm({
    schema: organisationSchema,
    defaultValues: { name: '', timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone },
    save: async values => startSession(await createOrganisation(session, values)),
  });
  return { form, signOut: useAction(signOut) };
}
