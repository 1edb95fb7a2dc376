import type { IconName, Option } from '../../../shared/components';
import type { Catalogue, Definition } from '../domain/types';

export const CHART_ICONS: Record<Definition['chart'], IconName> = {
  bar: 'chart-bar',
  line: 'chart-line',
  none: 'table',
};

const SOURCE_ICONS: Record<Definition['source'], IconName> = {
  objects: 'file-tree-outline',
  orders: 'clipboard-text-outline',
  events: 'alert-outline',
  resources: 'toolbox-outline',
};

export function listSourceOptions({ sources }: Catalogue): Option<Definition['source']>[] {
  return sources.map(({ key, label }) => ({ value: key, label, icon: SOURCE_ICONS[key] }));
}
