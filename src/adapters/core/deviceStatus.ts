import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { DeviceStatusService } from '../../services/coreServices';

// The default reachability test polls a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceStatus: DeviceStatusService = {
  onConnectivityChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
  onForegroundChange: (listener) => {
    // iOS is `inactive` behind a system prompt, which does not leave the foreground.
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
