import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../PlatformAdapters';

export function createConnectivity(): Connectivity {
  // A plant network may reach its own server and nothing else, so the internet probe is off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
