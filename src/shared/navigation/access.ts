import type { Role } from '../api/types';
import { ADMIN_ROLES, ALL_ROLES, PLANNING_ROLES } from '../domain/roles';
import type { RouteName } from './routes';

const RESTRICTED_ROUTES: Partial<Record<RouteName, readonly Role[]>> = {
  ObjectForm: PLANNING_ROLES,
  Import: PLANNING_ROLES,
  PlanEditor: PLANNING_ROLES,
  OrderForm: PLANNING_ROLES,
  Reports: PLANNING_ROLES,
  ReportBuilder: PLANNING_ROLES,
  CodeLists: ADMIN_ROLES,
  Presets: ADMIN_ROLES,
  Users: ADMIN_ROLES,
};

export function canOpenRoute(role: Role, routeName: RouteName): boolean {
  return (RESTRICTED_ROUTES[routeName] ?? ALL_ROLES).includes(role);
}
