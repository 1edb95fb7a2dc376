import { useState } from 'react';
import { type ReorderableListReorderEvent, reorderItems } from 'react-native-reorderable-list';

import type { User } from '../../../shared/api/types';
import { useToast } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { describeError } from '../../../shared/i18n/errors';
import { buildMenu, type MenuEntry } from '../../../shared/navigation/menu';
import { updateOwnProfile } from '../../../shared/session/profileRequests';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectCurrentUser } from '../../../shared/store/selectors/session';
import { createMutex } from '../../../shared/sync/mutex';

type MenuConfig = User['menuConfig'];

interface MenuSettingsViewModel {
  entries: MenuEntry[];
  moveEntry: (event: ReorderableListReorderEvent) => void;
  setEntryVisible: (id: MenuEntry['id'], isVisible: boolean) => void;
  resetMenu: () => void;
}

/** Shows each change at once and saves the changes in order. A failed save is undone. */
export function useMenuSettingsViewModel(): MenuSettingsViewModel {
  const session = useSession();
  const showToast = useToast();
  const user = useAppSelector(selectCurrentUser);
  const [runExclusive] = useState(createMutex);
  const [pendingConfig, setPendingConfig] = useState<MenuConfig | null>(null);
  const menuConfig = pendingConfig ?? user.menuConfig;
  const entries = buildMenu({ role: user.role, menuConfig });

  function saveConfig(config: MenuConfig, onSaved?: () => void): void {
    setPendingConfig(config);
    runExclusive(() => updateOwnProfile(session, { menuConfig: config }))
      .then(onSaved)
      .catch((error: unknown) =>
        showToast(t('menu.notSaved', { reason: describeError(error) }), 'error'),
      )
      .finally(() => setPendingConfig(latest => (latest === config ? null : latest)));
  }

  /** Keeps the stored entries that only another role or a later release lists. */
  function saveEntries(listedEntries: MenuEntry[]): void {
    const listedIds = new Set<string>(listedEntries.map(({ id }) => id));
    saveConfig([
      ...listedEntries.map(({ id, hidden }) => ({ id, hidden })),
      ...menuConfig.filter(({ id }) => !listedIds.has(id)),
    ]);
  }

  return {
    entries,
    moveEntry: ({ from, to }) => saveEntries(reorderItems(entries, from, to)),
    setEntryVisible: (id, isVisible) =>
      saveEntries(
        entries.map(entry => (entry.id === id ? { ...entry, hidden: !isVisible } : entry)),
      ),
    resetMenu: () => saveConfig([], () => showToast(t('menu.resetDone'))),
  };
}
