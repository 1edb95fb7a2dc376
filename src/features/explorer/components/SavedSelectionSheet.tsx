import type { ReactElement } from 'react';

import { TextButton } from '../../../shared/components';
import { BoundTextField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import {
  type SavedSelectionFormParams,
  useSavedSelectionForm,
} from '../viewmodels/useSavedSelectionForm';

export function SavedSelectionSheet(params: SavedSelectionFormParams): ReactElement {
  const { record, onClose } = params;
  const { form, confirmDeletion } = useSavedSelectionForm(params);
  return (
    <FormSheet
      form={form}
      title={t(record ? 'explorer.saved.editTitle' : 'explorer.saved.createTitle')}
      submitLabel={t('common.save')}
      onClose={onClose}
      accessory={
        record && (
          <TextButton
            color="danger"
            label={t('common.delete')}
            onPress={() => confirmDeletion.run(record)}
          />
        )
      }
    >
      <BoundTextField
        form={form}
        name="name"
        icon="bookmark-outline"
        label={t('explorer.saved.name')}
        hint={t('explorer.saved.hint')}
        submitsOnReturn
      />
    </FormSheet>
  );
}
