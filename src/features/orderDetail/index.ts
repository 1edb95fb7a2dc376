import type { FeatureScreens } from '../../shared/navigation/routes';
import { OrderDetailScreen } from './screens/OrderDetailScreen';

export const orderDetailScreens: FeatureScreens = { OrderDetail: OrderDetailScreen };
