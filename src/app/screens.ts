/** The screens of a signed-in member. Each feature adds one line. */
export { codeScreens } from '../features/codes';
export { eventScreens } from '../features/events';
export { explorerScreens } from '../features/explorer';
export { homeScreens } from '../features/home';
export { importScreens } from '../features/import';
export { menuScreens } from '../features/menu';
export { objectScreens } from '../features/objects';
export { orderDetailScreens } from '../features/orderDetail';
export { orderScreens } from '../features/orders';
export { photoScreens } from '../features/photos';
export { planScreens } from '../features/plans';
export { presetScreens } from '../features/presets';
export { reportScreens } from '../features/reports';
export { scanScreens } from '../features/scan';
export { settingsScreens } from '../features/settings';
export { syncScreens } from '../features/sync';
export { userScreens } from '../features/users';
