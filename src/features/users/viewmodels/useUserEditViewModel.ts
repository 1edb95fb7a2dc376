import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { User } from '../../../shared/api/types';
import { ALL_ROLES } from '../../../shared/domain/roles';
import { type FormOf, nameRule, omitUnchangedValues, useSubmitForm } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectUserId } from '../../../shared/store/selectors/session';
import { updateUserAccount } from '../services/userRequests';

const userSchema = z.object({ displayName: nameRule, role: z.enum(ALL_ROLES) });

interface UserEditViewModel {
  form: FormOf<typeof userSchema>;
  isDemotingSelf: boolean;
}

export function useUserEditViewModel(user: User, onSaved: () => void): UserEditViewModel {
  const session = useSession();
  const isSelf = useAppSelector(selectUserId) === user.id;
  const initialValues = { displayName: user.displayName, role: user.role };
  const form = useSubmitForm({
    schema: userSchema,
    defaultValues: initialValues,
    save: values => updateUserAccount(session, user.id, omitUnchangedValues(values, initialValues)),
    successMessage: t('users.editing.saved'),
    onSaved,
  });
  const role = useWatch({ control: form.control, name: 'role' });
  return { form, isDemotingSelf: isSelf && role !== 'admin' };
}
