import type { Organisation, User } from '../../../shared/api/types';
import { useConfirmation } from '../../../shared/components';
import { formatServerAddress } from '../../../shared/domain/serverAddress';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { t } from '../../../shared/i18n';
import { useSession, useSessionControls } from '../../../shared/session/SessionContext';
import { type DeviceSettings, useDeviceSettings } from '../../../shared/settings/deviceSettings';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectEventDraftCount } from '../../../shared/store/selectors/events';
import { selectCurrentUser, selectOrganisation } from '../../../shared/store/selectors/session';
import {
  selectRejectedCount,
  selectWaitingCount,
} from '../../../shared/store/selectors/unsentWork';
import type { RootState } from '../../../shared/store/store';

export type ThemeChoice = DeviceSettings['theme'];

interface SettingsViewModel {
  user: User;
  organisation: Organisation | null;
  serverAddress: string;
  theme: ThemeChoice;
  saveTheme: Action<[ThemeChoice]>;
  confirmSignOut: Action;
}

function selectUnsentCount(state: RootState): number {
  return selectWaitingCount(state) + selectRejectedCount(state) + selectEventDraftCount(state);
}

export function useSettingsViewModel(): SettingsViewModel {
  const { serverUrl } = useSession();
  const { signOut } = useSessionControls();
  const { settings, updateSettings } = useDeviceSettings();
  const askConfirmation = useConfirmation();
  const unsentCount = useAppSelector(selectUnsentCount);

  function askToSignOut(): Promise<boolean> {
    if (unsentCount === 0) {
      return askConfirmation({
        title: t('settings.signOut.title'),
        message: t('settings.signOut.message'),
        confirmLabel: t('settings.signOut.action'),
      });
    }
    return askConfirmation({
      title: t('settings.unsentWork.title'),
      message: t('settings.unsentWork.message', { count: unsentCount }),
      confirmLabel: t('settings.unsentWork.confirm'),
      cancelLabel: t('settings.unsentWork.cancel'),
      isDestructive: true,
    });
  }

  return {
    user: useAppSelector(selectCurrentUser),
    organisation: useAppSelector(selectOrganisation),
    serverAddress: formatServerAddress(serverUrl),
    theme: settings.theme,
    saveTheme: useAction((theme: ThemeChoice) => updateSettings({ theme })),
    confirmSignOut: useAction(async () => {
      if (await askToSignOut()) {
        await signOut();
      }
    }),
  };
}
