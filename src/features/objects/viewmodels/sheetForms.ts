/** The forms of the sheets that an object's menu opens. */
import { z } from 'zod';

import type { MaintenanceObject, Schemas } from '../../../shared/api/types';
import { codeRule, type FormOf, nameRule, useSubmitForm } from '../../../shared/forms';
import { useFileSharing } from '../../../shared/hooks/useFileSharing';
import { useRecordCreation } from '../../../shared/hooks/useRecordCreation';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectToday } from '../../../shared/store/selectors/session';
import { DEFAULT_RETIREMENT, retirementRule } from '../domain/objectForm';
import { downloadLogbook } from '../services/historyRequests';
import { duplicateObject, retireObject, updateObject } from '../services/objectRequests';

export interface ObjectSheetProps {
  object: MaintenanceObject;
  onClose: () => void;
}

export const LOGBOOK_PERIODS = ['all', 'range'] as const;

const duplicationSchema = z.object({ code: codeRule, name: nameRule });
const retirementSchema = z.object({ retirement: retirementRule });
const logbookSchema = z.object({
  period: z.enum(LOGBOOK_PERIODS),
  from: z.string(),
  to: z.string(),
  subtree: z.boolean(),
});

export function useDuplicationForm({
  object,
  onClose,
}: ObjectSheetProps): FormOf<typeof duplicationSchema> {
  const navigation = useAppNavigation();
  const addDuplicate = useRecordCreation(
    (session, body: Schemas['DuplicationRequest']) => duplicateObject(session, object.id, body),
    updateObject,
  );
  return useSubmitForm({
    schema: duplicationSchema,
    defaultValues: { code: '', name: object.name },
    save: values => addDuplicate(values),
    successMessage: t('objects.duplication.done'),
    onSaved: duplicate => {
      onClose();
      navigation.push('ObjectDetail', { objectId: duplicate.id });
    },
  });
}

export function useRetirementForm({
  object,
  onClose,
}: ObjectSheetProps): FormOf<typeof retirementSchema> {
  const session = useSession();
  return useSubmitForm({
    schema: retirementSchema,
    defaultValues: { retirement: DEFAULT_RETIREMENT },
    save: ({ retirement }) => retireObject(session, object.id, retirement),
    successMessage: t('objects.retirement.done'),
    onSaved: onClose,
  });
}

export function useLogbookForm({
  object,
  onClose,
}: ObjectSheetProps): FormOf<typeof logbookSchema> {
  const { api } = useSession();
  const shareFile = useFileSharing();
  const today = useAppSelector(selectToday);
  const firstDayOfYear = `${today.slice(0, 4)}-01-01`;
  return useSubmitForm({
    schema: logbookSchema,
    defaultValues: { period: 'all', from: firstDayOfYear, to: today, subtree: false },
    save: async ({ period, from, to, subtree }) => {
      const query = period === 'range' ? { from, to, subtree } : { subtree };
      const pdf = await downloadLogbook(api, object.id, query);
      await shareFile(pdf, {
        name: t('logbook.fileName', { code: object.code }),
        extension: 'pdf',
      });
    },
    onSaved: onClose,
  });
}
