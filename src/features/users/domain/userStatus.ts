import type { User } from '../../../shared/api/types';

/** In the order of the user list. */
export const USER_STATUSES = ['invited', 'active', 'deactivated'] as const;

type UserStatus = (typeof USER_STATUSES)[number];

export function getUserStatus(user: User): UserStatus {
  if (!user.active) {
    return 'deactivated';
  }
  return user.invitationPending ? 'invited' : 'active';
}
