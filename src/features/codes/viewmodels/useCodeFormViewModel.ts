import { z } from 'zod';

import { hasErrorCode } from '../../../shared/api/ApiError';
import type { Code, CodeList } from '../../../shared/api/types';
import { useConfirmation, useToast } from '../../../shared/components';
import {
  codeRule,
  type FormOf,
  nameRule,
  omitUnchangedValues,
  useSubmitForm,
} from '../../../shared/forms';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { useRecordCreation } from '../../../shared/hooks/useRecordCreation';
import { t } from '../../../shared/i18n';
import { formatCode } from '../../../shared/i18n/formatRecords';
import { useSession } from '../../../shared/session/SessionContext';
import { createCode, deleteCode, updateCode } from '../services/codeRequests';

const codeSchema = z.object({ code: codeRule, text: nameRule, active: z.boolean() });

export interface CodeFormParams {
  list: CodeList;
  /** The code to edit. Without it the form adds a code to `list`. */
  code?: Code;
  onClose: () => void;
}

interface CodeFormViewModel {
  form: FormOf<typeof codeSchema>;
  confirmDeletion: Action<[Code]>;
}

export function useCodeFormViewModel({ list, code, onClose }: CodeFormParams): CodeFormViewModel {
  const session = useSession();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const addCode = useRecordCreation(createCode, updateCode);

  const form = useSubmitForm({
    schema: codeSchema,
    defaultValues: { code: code?.code ?? '', text: code?.text ?? '', active: code?.active ?? true },
    save: values =>
      code
        ? updateCode(session, code.id, omitUnchangedValues(values, code))
        : addCode({ ...values, list }),
    successMessage: t('codes.form.saved'),
    onSaved: onClose,
  });

  async function offerDeactivation({ id }: Code): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('codes.deactivation.title'),
      message: t('codes.deactivation.message'),
      confirmLabel: t('codes.deactivation.confirm'),
    });
    if (isConfirmed) {
      await updateCode(session, id, { active: false });
      showToast(t('codes.deactivation.done'));
      onClose();
    }
  }

  const confirmDeletion = useAction(async (storedCode: Code) => {
    const isConfirmed = await askConfirmation({
      title: t('codes.deletion.title'),
      message: t('codes.deletion.message', { code: formatCode(storedCode) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteCode(session, storedCode.id);
      showToast(t('codes.deletion.done'));
      onClose();
    } catch (error) {
      if (!hasErrorCode(error, 'code_in_use') || !storedCode.active) {
        throw error;
      }
      await offerDeactivation(storedCode);
    }
  });

  return { form, confirmDeletion };
}
