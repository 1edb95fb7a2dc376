import type { User } from '../api/types';
import type { IconName } from '../components';
import { sortBy } from '../domain/collections';
import { canOpenRoute } from './access';
import type { RouteName } from './routes';

/** In the default order. The ids are stored in each user's `menuConfig`, so they never change. */
const MENU_ENTRIES = [
  { id: 'myWork', routeName: 'MyWork', icon: 'account-hard-hat-outline' },
  { id: 'objects', routeName: 'ObjectExplorer', icon: 'file-tree-outline' },
  { id: 'orders', routeName: 'WorkOrders', icon: 'clipboard-text-outline' },
  { id: 'plans', routeName: 'Plans', icon: 'calendar-sync-outline' },
  { id: 'recordEvent', routeName: 'EventEntry', icon: 'alert-plus-outline' },
  { id: 'reports', routeName: 'Reports', icon: 'chart-bar' },
  { id: 'import', routeName: 'Import', icon: 'file-table-outline' },
  { id: 'codes', routeName: 'CodeLists', icon: 'tag-outline' },
  { id: 'presets', routeName: 'Presets', icon: 'printer-outline' },
  { id: 'users', routeName: 'Users', icon: 'account-multiple-outline' },
] as const satisfies { id: string; routeName: RouteName; icon: IconName }[];

export type MenuEntry = (typeof MENU_ENTRIES)[number] & { hidden: boolean };

/** Returns the entries that the role may open, in the user's order. Unconfigured ones come last. */
export function buildMenu({ role, menuConfig }: Pick<User, 'role' | 'menuConfig'>): MenuEntry[] {
  const configById = new Map(menuConfig.map(({ id, hidden }, index) => [id, { hidden, index }]));
  const entries = MENU_ENTRIES.filter(entry => canOpenRoute(role, entry.routeName)).map(entry => ({
    ...entry,
    hidden: configById.get(entry.id)?.hidden ?? false,
  }));
  return sortBy(entries, entry => configById.get(entry.id)?.index ?? menuConfig.length);
}
