import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmation } from '../components';
import { t } from '../i18n';

/** Returns a function that asks whether to discard typed input, and calls `onDiscard` on yes. */
export function useDiscardConfirmation(): (onDiscard: () => void) => void {
  const askConfirmation = useConfirmation();
  return onDiscard => {
    void askConfirmation({
      title: t('forms.discard.title'),
      message: t('forms.discard.message'),
      confirmLabel: t('forms.discard.confirm'),
      cancelLabel: t('forms.discard.cancel'),
      isDestructive: true,
    }).then(isConfirmed => isConfirmed && onDiscard());
  };
}

/** Asks before the current screen is left while `hasUnsavedChanges`, and calls `onDiscard` on yes. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    confirmDiscard(() => {
      onDiscard?.();
      navigation.dispatch(data.action);
    }),
  );
}
