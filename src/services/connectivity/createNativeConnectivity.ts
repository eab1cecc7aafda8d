import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './Connectivity';

export function createNativeConnectivity(): Connectivity {
  // By default NetInfo polls a third party's address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
