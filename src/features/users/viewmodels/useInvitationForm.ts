import { z } from 'zod';

import { ALL_ROLES } from '../../../shared/domain/roles';
import { emailRule, type FormOf, optionalNameRule, useSubmitForm } from '../../../shared/forms';
import { useRecordCreation } from '../../../shared/hooks/useRecordCreation';
import { t } from '../../../shared/i18n';
import { inviteUser, updateUserAccount } from '../services/userRequests';

const invitationSchema = z.object({
  email: emailRule,
  displayName: optionalNameRule,
  role: z.enum(ALL_ROLES),
});

export function useInvitationForm(onSaved: () => void): FormOf<typeof invitationSchema> {
  // For an empty `displayName` the server has derived one from the address.
  const addUser = useRecordCreation(inviteUser, (session, id, { displayName, role }) =>
    updateUserAccount(session, id, { displayName: displayName || undefined, role }),
  );
  return useSubmitForm({
    schema: invitationSchema,
    defaultValues: { email: '', displayName: '', role: 'technician' },
    save: values => addUser(values, values.email.toLowerCase()),
    successMessage: t('users.invitation.sent'),
    onSaved,
  });
}
