import type { Role } from '../api/types';

export const ALL_ROLES: readonly Role[] = ['admin', 'planner', 'technician'];
export const PLANNING_ROLES: readonly Role[] = ['admin', 'planner'];
export const ADMIN_ROLES: readonly Role[] = ['admin'];
