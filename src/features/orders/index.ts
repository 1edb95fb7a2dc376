import type { FeatureScreens } from '../../shared/navigation/routes';
import { MyWorkScreen } from './screens/MyWorkScreen';
import { OrderFormScreen } from './screens/OrderFormScreen';
import { WorkOrdersScreen } from './screens/WorkOrdersScreen';

export const orderScreens: FeatureScreens = {
  MyWork: MyWorkScreen,
  OrderForm: OrderFormScreen,
  WorkOrders: WorkOrdersScreen,
};
