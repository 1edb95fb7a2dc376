import type { ReactElement } from 'react';

import { BoundTextField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useNameForm } from '../viewmodels/useNameForm';

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useNameForm(onClose);
  return (
    <FormSheet
      form={form}
      title={t('settings.name.title')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <BoundTextField
        form={form}
        name="displayName"
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        label={t('settings.name.label')}
        hint={t('settings.name.hint')}
        submitsOnReturn
      />
    </FormSheet>
  );
}
