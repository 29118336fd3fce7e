import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { describeErrorCode } from '../../../utils/describeError';
import { formatCount } from '../../../utils/formatCount';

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
  const { refusalCodes } = places.saved;
  if (refusalCodes.length > 0) {
    return (
      <Banner
        icon="alert-circle-outline"
        message={`${formatCount(refusalCodes.length, 'place is', 'places are')} saved only on this phone. ${describeErrorCode(refusalCodes[0])}`}
        action={{
          label: 'Try again',
          onPress: () => places.saved.retryRefusedPlaces(),
        }}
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
