import { z } from 'zod';

import type { RowOf } from '../../../shared/api/types';
import { type FormOf, nameRule, omitUnchangedValues, useSubmitForm } from '../../../shared/forms';
import { useRecordCreation } from '../../../shared/hooks/useRecordCreation';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { addressListRule } from '../domain/addressList';
import { createRecipientGroup, updateRecipientGroup } from '../services/presetRequests';

// `addresses` is not named `emails`: the server reports by list index, and no input has that path.
const groupSchema = z.object({ name: nameRule, addresses: addressListRule });

/** Edits `group`, or adds a group without it. */
export function useGroupForm(
  group: RowOf<'recipients'> | undefined,
  onSaved: () => void,
): FormOf<typeof groupSchema> {
  const session = useSession();
  const addGroup = useRecordCreation(createRecipientGroup, updateRecipientGroup);
  return useSubmitForm({
    schema: groupSchema,
    defaultValues: { name: group?.name ?? '', addresses: group?.emails.join('\n') ?? '' },
    save: ({ name, addresses: emails }) =>
      group
        ? updateRecipientGroup(session, group.id, omitUnchangedValues({ name, emails }, group))
        : addGroup({ name, emails }),
    successMessage: t('presets.recipients.saved'),
    onSaved,
  });
}
