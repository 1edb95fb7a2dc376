import type { FeatureScreens } from '../../shared/navigation/routes';
import { CodeListsScreen } from './screens/CodeListsScreen';

export const codeScreens: FeatureScreens = { CodeLists: CodeListsScreen };
