import { useAppSelector } from '../store/hooks';
import { selectCanPlan } from '../store/selectors/session';
import { useAppNavigation } from './routes';

/** Returns a function that opens a plan in the editor, or read-only for a technician. */
export function useOpenPlan(): (planId: string) => void {
  const navigation = useAppNavigation();
  const canPlan = useAppSelector(selectCanPlan);
  return planId => navigation.navigate(canPlan ? 'PlanEditor' : 'PlanDetail', { planId });
}
