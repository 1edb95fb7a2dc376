import { hasErrorCode } from '../../../shared/api/ApiError';
import type { MaintenanceObject } from '../../../shared/api/types';
import { useConfirmation, useToast } from '../../../shared/components';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/session/SessionContext';
import { deleteObject } from '../services/objectRequests';
import { selectChildren } from './objectSelectors';

/** Deletes `object` after a confirmation. A blocked deletion gives the reason and offers `onRetire`. */
export function useObjectDeletion(object: MaintenanceObject, onRetire: () => void): Action {
  const session = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const askConfirmation = useConfirmation();

  async function reportBlockedDeletion(message: string): Promise<void> {
    if (object.status === 'retired') {
      return showToast(message, 'notice');
    }
    const isRetirementChosen = await askConfirmation({
      title: t('objects.deletion.blockedTitle'),
      message,
      confirmLabel: t('objects.deletion.retireInstead'),
    });
    if (isRetirementChosen) {
      onRetire();
    }
  }

  return useAction(async () => {
    if (selectChildren(session.store.getState(), object.id).length > 0) {
      return reportBlockedDeletion(t('objects.deletion.hasChildren'));
    }
    const isConfirmed = await askConfirmation({
      title: t('objects.deletion.title'),
      message: t('objects.deletion.message', { name: object.name, code: object.code }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteObject(session, object.id);
    } catch (error) {
      if (hasErrorCode(error, 'object_has_history') || hasErrorCode(error, 'object_has_children')) {
        return reportBlockedDeletion(error.message);
      }
      throw error;
    }
    showToast(t('objects.deletion.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
}
