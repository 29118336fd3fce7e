import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Alert, BackHandler, Linking, Platform, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SystemService } from '../../services/coreServices';

export const system: SystemService = {
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  interceptBackButton: (listener) => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
  keepScreenAwake: () => {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
  openDirections: ({ lat, lon }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `maps:?daddr=${lat},${lon}`
        : `geo:${lat},${lon}?q=${lat},${lon}`,
    ).catch(() =>
      Alert.alert('No maps app', 'Install a maps app to get directions.'),
    ),
  openSettings: () => Linking.openSettings(),
  shareText: (message) => Share.share({ message }),
};
