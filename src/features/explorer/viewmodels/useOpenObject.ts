import type { MaintenanceObject } from '../../../shared/api/types';
import { useAppNavigation } from '../../../shared/navigation/routes';

export function useOpenObject(): (object: MaintenanceObject) => void {
  const navigation = useAppNavigation();
  return object => navigation.navigate('ObjectDetail', { objectId: object.id });
}
