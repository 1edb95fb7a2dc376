import { z } from 'zod';

import { useToast } from '../../../shared/components';
import { type FormOf, nameRule, useSubmitForm } from '../../../shared/forms';
import { useNewRecordId } from '../../../shared/hooks/useNewRecordId';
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
  const showToast = useToast();
  const newId = useNewRecordId();
  return useSubmitForm({
    schema: nameSchema,
    defaultValues: { name: defaultName },
    save: ({ name }) =>
      'templateId' in target
        ? updateTemplate(session, target.templateId, { name })
        : createTemplate(session, { ...target.definition, id: newId, name }),
    onSaved: template => {
      showToast(t('reports.templates.saved'));
      onSaved?.(template);
      onClose();
    },
  });
}
