import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import type { AlertStatus } from '../../hooks/useAlertStatus';
import { useEnableAlerts } from '../../queries/alertQueries';
import { useServices } from '../../services/AppServices';

/** Says why alerts cannot reach this phone, with the action that fixes it. */
export function AlertStatusBanner({
  status,
}: {
  status: AlertStatus;
}): ReactNode {
  const { system } = useServices();
  const { mutate: enableAlerts, isError } = useEnableAlerts();
  if (isError) {
    return (
      <Banner
        icon="alert-circle-outline"
        message="Couldn't turn on alerts."
        action={{ label: 'Try again', onPress: enableAlerts }}
      />
    );
  }
  switch (status) {
    case 'off':
      return (
        <Banner
          icon="notifications-off-outline"
          message="Alerts are off."
          action={{ label: 'Turn on', onPress: enableAlerts }}
        />
      );
    case 'otherPhone':
      return (
        <Banner
          icon="phone-portrait-outline"
          message="Your alerts go to another phone."
          action={{ label: 'Use this one', onPress: enableAlerts }}
        />
      );
    case 'blocked':
      return (
        <Banner
          icon="notifications-off-outline"
          message="Notifications are blocked for Earthshine."
          action={{ label: 'Open Settings', onPress: system.openSettings }}
        />
      );
    default:
      return null;
  }
}
