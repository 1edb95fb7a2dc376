import type { FeatureScreens } from '../../shared/navigation/routes';
import { PlanDetailScreen } from './screens/PlanDetailScreen';
import { PlanEditorScreen } from './screens/PlanEditorScreen';
import { PlansScreen } from './screens/PlansScreen';

export const planScreens: FeatureScreens = {
  Plans: PlansScreen,
  PlanDetail: PlanDetailScreen,
  PlanEditor: PlanEditorScreen,
};
