import type { ResourceKind } from '../../api/types';
import type { IconName } from '..';

export const RESOURCE_KIND_ICONS: Record<ResourceKind, IconName> = {
  time: 'clock-outline',
  part: 'package-variant-closed',
  measurement: 'gauge',
  tool: 'tools',
};

export const RESOURCE_KINDS = Object.keys(RESOURCE_KIND_ICONS) as ResourceKind[];
