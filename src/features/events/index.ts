import type { FeatureScreens } from '../../shared/navigation/routes';
import { EventCorrectionScreen } from './screens/EventCorrectionScreen';
import { EventDetailScreen } from './screens/EventDetailScreen';
import { EventEntryScreen } from './screens/EventEntryScreen';

export const eventScreens: FeatureScreens = {
  EventEntry: EventEntryScreen,
  EventDetail: EventDetailScreen,
  EventCorrection: EventCorrectionScreen,
};
