import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { useRuntime } from '../../../runtime/RuntimeContext';

/** Says why the journal is not syncing. */
export const JournalBanner = observer((): ReactNode => {
  const navigation = useNavigation();
  const { session, deviceStatus, journal } = useRuntime();
  if (session.accountId === null) {
    return (
      <Banner
        icon="cloud-upload-outline"
        message="Back up your journal."
        action={{
          label: 'Sign in',
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  if (!deviceStatus.isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="You're offline. Sightings are saved on this phone and sync later."
      />
    );
  }
  return (
    journal.hasSyncFailed && (
      <Banner
        icon="alert-circle-outline"
        message="Couldn't finish syncing."
        action={{ label: 'Try again', onPress: () => journal.syncEntries() }}
      />
    )
  );
});
