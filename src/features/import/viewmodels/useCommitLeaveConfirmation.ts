import { usePreventRemove } from '@react-navigation/native';

import { useConfirmation } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';

/** Asks before the screen is left during a commit, because leaving does not cancel it. */
export function useCommitLeaveConfirmation(isCommitting: boolean): void {
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();
  usePreventRemove(isCommitting, ({ data }) => {
    void askConfirmation({
      title: t('imports.commit.leave.title'),
      message: t('imports.commit.leave.message'),
      confirmLabel: t('imports.commit.leave.confirm'),
      cancelLabel: t('imports.commit.leave.cancel'),
    }).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });
}
