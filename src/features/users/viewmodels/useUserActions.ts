import { useState } from 'react';

import type { User } from '../../../shared/api/types';
import { type SheetAction, useConfirmation, useToast } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectIsOnline } from '../../../shared/store/selectors/session';
import { getUserStatus } from '../domain/userStatus';
import { reactivateUser, resendInvitation, revokeInvitation } from '../services/userRequests';

type UserSheet =
  { name: 'invitation' } | { name: 'actions' | 'editing' | 'deactivation'; user: User };

interface UserActions {
  sheet: UserSheet | null;
  setSheet: (sheet: UserSheet | null) => void;
  listActions: (user: User) => SheetAction[];
}

export function useUserActions(): UserActions {
  const session = useSession();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const isOnline = useAppSelector(selectIsOnline);
  const [sheet, setSheet] = useState<UserSheet | null>(null);

  const resending = useAction(async (user: User) => {
    await resendInvitation(session, user.id);
    showToast(t('users.resending.done'));
  });

  const revocation = useAction(async (user: User) => {
    const isConfirmed = await askConfirmation({
      title: t('users.revocation.title'),
      message: t('users.revocation.message', { email: user.email ?? user.displayName }),
      confirmLabel: t('users.revocation.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeInvitation(session, user.id);
      showToast(t('users.revocation.done'));
    }
  });

  const reactivation = useAction(async (user: User) => {
    await reactivateUser(session, user.id);
    showToast(t('users.reactivation.done'));
  });

  function listStatusActions(user: User): SheetAction[] {
    switch (getUserStatus(user)) {
      case 'invited':
        return [
          {
            label: t('users.resending.action'),
            description: t('users.resending.description'),
            icon: 'email-sync-outline',
            onPress: () => resending.run(user),
          },
          {
            label: t('users.revocation.action'),
            icon: 'email-remove-outline',
            isDestructive: true,
            onPress: () => revocation.run(user),
          },
        ];
      case 'active':
        return [
          {
            label: t('users.deactivation.action'),
            description: t('users.deactivation.description'),
            icon: 'account-off-outline',
            isDestructive: true,
            onPress: () => setSheet({ name: 'deactivation', user }),
          },
        ];
      case 'deactivated':
        return [
          {
            label: t('users.reactivation.action'),
            description: user.invitationPending
              ? t('users.reactivation.invitationDescription')
              : t('users.reactivation.description'),
            icon: 'account-check-outline',
            onPress: () => reactivation.run(user),
          },
        ];
    }
  }

  function listActions(user: User): SheetAction[] {
    const editAction: SheetAction = {
      label: t('users.editing.action'),
      description: t(`records.roles.${user.role}`),
      icon: 'account-edit-outline',
      onPress: () => setSheet({ name: 'editing', user }),
    };
    const disabledReason = isOnline ? undefined : t('common.needsConnection');
    return [editAction, ...listStatusActions(user)].map(action => ({ ...action, disabledReason }));
  }

  return { sheet, setSheet, listActions };
}
