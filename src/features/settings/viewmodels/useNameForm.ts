import { z } from 'zod';

import { type FormOf, nameRule, useSubmitForm } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { updateOwnProfile } from '../../../shared/session/profileRequests';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectCurrentUser } from '../../../shared/store/selectors/session';

const nameSchema = z.object({ displayName: nameRule });

export function useNameForm(onSaved: () => void): FormOf<typeof nameSchema> {
  const session = useSession();
  const { displayName } = useAppSelector(selectCurrentUser);
  return useSubmitForm({
    schema: nameSchema,
    defaultValues: { displayName },
    save: values => updateOwnProfile(session, values),
    successMessage: t('settings.name.saved'),
    onSaved,
  });
}
