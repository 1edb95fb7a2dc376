import { z } from 'zod';

import { useConfirmation, useToast } from '../../../shared/components';
import { type FormOf, nameRule, useSubmitForm } from '../../../shared/forms';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { useRecordCreation } from '../../../shared/hooks/useRecordCreation';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import {
  createSelection,
  deleteSelection,
  type SavedSelection,
  updateSelection,
} from '../services/explorerRequests';
import type { SelectionViewModel } from './useSelectionViewModel';

const savedSelectionSchema = z.object({ name: nameRule });

export interface SavedSelectionFormParams {
  selection: SelectionViewModel;
  /** The saved selection to rename. Without it the form saves `selection` under a new name. */
  record?: SavedSelection;
  onClose: () => void;
}

interface SavedSelectionForm {
  form: FormOf<typeof savedSelectionSchema>;
  confirmDeletion: Action<[SavedSelection]>;
}

export function useSavedSelectionForm({
  selection,
  record,
  onClose,
}: SavedSelectionFormParams): SavedSelectionForm {
  const { filter, sort, applySavedSelection } = selection;
  const session = useSession();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const addSelection = useRecordCreation(createSelection, updateSelection);

  const form = useSubmitForm({
    schema: savedSelectionSchema,
    defaultValues: { name: record?.name ?? '' },
    save: ({ name }) =>
      record ? updateSelection(session, record.id, { name }) : addSelection({ name, filter, sort }),
    successMessage: t('explorer.saved.done'),
    onSaved: savedSelection => {
      applySavedSelection(savedSelection);
      onClose();
    },
  });

  const confirmDeletion = useAction(async ({ id, name }: SavedSelection) => {
    const isConfirmed = await askConfirmation({
      title: t('explorer.saved.deletion.title'),
      message: t('explorer.saved.deletion.message', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSelection(session, id);
      showToast(t('explorer.saved.deletion.done'));
      onClose();
    }
  });

  return { form, confirmDeletion };
}
