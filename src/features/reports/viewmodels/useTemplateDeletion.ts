import { useConfirmation, useToast } from '../../../shared/components';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import type { ReportTemplate } from '../domain/types';
import { deleteTemplate } from '../services/templateRequests';

export function useTemplateDeletion(): Action<[ReportTemplate]> {
  const session = useSession();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  return useAction(async ({ id, name }: ReportTemplate) => {
    const isConfirmed = await askConfirmation({
      title: t('reports.templates.deletion.title'),
      message: t('reports.templates.deletion.message', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTemplate(session, id);
      showToast(t('reports.templates.deletion.done'));
    }
  });
}
