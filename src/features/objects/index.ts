import type { FeatureScreens } from '../../shared/navigation/routes';
import { AffectedWorkScreen } from './screens/AffectedWorkScreen';
import { ObjectDetailScreen } from './screens/ObjectDetailScreen';
import { ObjectFormScreen } from './screens/ObjectFormScreen';

export const objectScreens: FeatureScreens = {
  AffectedWork: AffectedWorkScreen,
  ObjectDetail: ObjectDetailScreen,
  ObjectForm: ObjectFormScreen,
};
