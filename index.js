import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createAccountAdapters } from './src/adapters/account/accountAdapters';
import { startBackgroundFetch } from './src/adapters/alerts/backgroundFetch';
import { notifications } from './src/adapters/alerts/notifications';
import { createCoreAdapters } from './src/adapters/core/coreAdapters';
import { createJournalAdapters } from './src/adapters/journal/journalAdapters';
import { createSkyAdapters } from './src/adapters/sky/skyAdapters';
import { createAlertServices } from './src/alerts/createAlertServices';

const core = createCoreAdapters();
const services = {
  ...core,
  ...createAccountAdapters(),
  ...createSkyAdapters(),
  ...createJournalAdapters(),
  ...createAlertServices(core, notifications),
};

// Outside React, because a launch for a background task mounts no view.
startBackgroundFetch(() => services.backgroundSync.runTask(services));

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
