import type { FeatureScreens } from '../../shared/navigation/routes';
import { ReportBuilderScreen } from './screens/ReportBuilderScreen';
import { ReportsScreen } from './screens/ReportsScreen';

export const reportScreens: FeatureScreens = {
  Reports: ReportsScreen,
  ReportBuilder: ReportBuilderScreen,
};
