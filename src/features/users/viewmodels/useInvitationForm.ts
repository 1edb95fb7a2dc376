import { z } from 'zod';

import { ALL_ROLES } from '../../../shared/domain/roles';
import { emailRule, type FormOf, optionalNameRule, useSubmitForm } from '../../../shared/forms';
import { useNewRecordId } from '../../../shared/hooks/useNewRecordId';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { inviteUser } from '../services/userRequests';

const invitationSchema = z.object({
  email: emailRule,
  displayName: optionalNameRule,
  role: z.enum(ALL_ROLES),
});

export function useInvitationForm(onSaved: () => void): FormOf<typeof invitationSchema> {
  const session = useSession();
  const id = useNewRecordId();
  return useSubmitForm({
    schema: invitationSchema,
    defaultValues: { email: '', displayName: '', role: 'technician' },
    save: values => inviteUser(session, { ...values, id }),
    successMessage: t('users.invitation.sent'),
    onSaved,
  });
}
