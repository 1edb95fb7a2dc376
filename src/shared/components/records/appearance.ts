/** The one icon and tone of each kind of record. */
import type { EventType, ObjectStatus, ObjectType, OrderStatus } from '../../api/types';
import type { DueState } from '../../domain/orders';
import type { Tone } from '../../theme';
import type { IconName } from '..';

export const OBJECT_TYPE_ICONS: Record<ObjectType, IconName> = {
  site: 'map-marker-radius-outline',
  building: 'office-building-outline',
  plant: 'factory',
  assembly: 'cog-outline',
  machine: 'engine-outline',
  tool: 'tools',
  measuring_instrument: 'math-compass',
  other: 'cube-outline',
};

export const OBJECT_STATUS_TONES: Record<ObjectStatus, Tone> = {
  active: 'success',
  out_of_service: 'warning',
  retired: 'neutral',
};

export const EVENT_TYPE_APPEARANCES: Record<EventType, { icon: IconName; tone: Tone }> = {
  fault: { icon: 'alert-outline', tone: 'danger' },
  repair: { icon: 'wrench-outline', tone: 'warning' },
  conversion: { icon: 'cog-sync-outline', tone: 'info' },
  acceptance: { icon: 'check-decagram-outline', tone: 'success' },
  audit_action: { icon: 'shield-check-outline', tone: 'info' },
  other: { icon: 'note-text-outline', tone: 'neutral' },
};

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  open: 'neutral',
  in_progress: 'info',
  done: 'success',
  cancelled: 'neutral',
};

export const DUE_STATE_TONES: Record<DueState, Tone> = {
  overdue: 'danger',
  due: 'warning',
  later: 'neutral',
};
