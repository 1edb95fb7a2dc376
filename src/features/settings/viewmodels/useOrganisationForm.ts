import { useState } from 'react';
import { z } from 'zod';

import type { Organisation } from '../../../shared/api/types';
import { type FormOf, nameRule, omitUnchangedValues, useSubmitForm } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { updateOrganisation } from '../services/settingsRequests';

const organisationSchema = z.object({ name: nameRule, timeZone: z.string() });

export function useOrganisationForm(
  { name, timeZone }: Organisation,
  onSaved: () => void,
): FormOf<typeof organisationSchema> {
  const session = useSession();
  const [initialValues] = useState({ name, timeZone });
  return useSubmitForm({
    schema: organisationSchema,
    defaultValues: initialValues,
    save: values => updateOrganisation(session, omitUnchangedValues(values, initialValues)),
    successMessage: t('settings.organisationSaved'),
    onSaved,
  });
}
