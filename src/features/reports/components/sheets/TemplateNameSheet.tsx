import type { ReactElement } from 'react';

import { BoundTextField, FormSheet } from '../../../../shared/forms';
import { t } from '../../../../shared/i18n';
import {
  type TemplateNameFormParams,
  useTemplateNameForm,
} from '../../viewmodels/useTemplateNameForm';

export function TemplateNameSheet({
  title,
  ...params
}: TemplateNameFormParams & { title: string }): ReactElement {
  const form = useTemplateNameForm(params);
  return (
    <FormSheet form={form} title={title} submitLabel={t('common.save')} onClose={params.onClose}>
      <BoundTextField form={form} name="name" label={t('reports.templates.name')} submitsOnReturn />
    </FormSheet>
  );
}
