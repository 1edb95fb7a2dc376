import type { FeatureScreens } from '../../shared/navigation/routes';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export const photoScreens: FeatureScreens = { PhotoViewer: PhotoViewerScreen };
