import { z } from 'zod';

import { type FormOf, nameRule, useSubmitForm } from '../../../shared/forms';
import { useRecordCreation } from '../../../shared/hooks/useRecordCreation';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import type { Definition, ReportTemplate } from '../domain/types';
import { createTemplate, updateTemplate } from '../services/templateRequests';

const nameSchema = z.object({ name: nameRule });

export interface TemplateNameFormParams {
  /** The template to rename, or the definition to save as a new template. */
  target: { templateId: string } | { definition: Definition };
  defaultName: string;
  onSaved?: (template: ReportTemplate) => void;
  onClose: () => void;
}

export function useTemplateNameForm({
  target,
  defaultName,
  onSaved,
  onClose,
}: TemplateNameFormParams): FormOf<typeof nameSchema> {
  const session = useSession();
  const addTemplate = useRecordCreation(createTemplate, updateTemplate);
  return useSubmitForm({
    schema: nameSchema,
    defaultValues: { name: defaultName },
    save: ({ name }) =>
      'templateId' in target
        ? updateTemplate(session, target.templateId, { name })
        : addTemplate({ ...target.definition, name }),
    successMessage: t('reports.templates.saved'),
    onSaved: template => {
      onSaved?.(template);
      onClose();
    },
  });
}
