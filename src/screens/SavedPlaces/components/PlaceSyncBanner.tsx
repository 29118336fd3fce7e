import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { useRuntime } from '../../../runtime/RuntimeContext';

/** Says why an account's places are not syncing. */
export const PlaceSyncBanner = observer((): ReactNode => {
  const { session, deviceStatus, places } = useRuntime();
  if (session.accountId === null) {
    return null;
  }
  if (!deviceStatus.isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="You're offline. Changes are saved on this phone and sync later."
      />
    );
  }
  return (
    places.saved.hasSyncFailed && (
      <Banner
        icon="alert-circle-outline"
        message="Couldn't sync your places."
        action={{
          label: 'Try again',
          onPress: () => places.saved.syncPlaces(),
        }}
      />
    )
  );
});
