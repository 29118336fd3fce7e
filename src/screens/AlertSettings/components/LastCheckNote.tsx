import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { IconText } from '../../../components/IconText';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRuntime } from '../../../runtime/RuntimeContext';

export const LastCheckNote = observer((): ReactNode => {
  const { alerts, places } = useRuntime();
  const formatter = useFormatter();
  if (!places.currentPosition) {
    return (
      <IconText icon="location-outline">
        Choose a place on Today to get alerts for it.
      </IconText>
    );
  }
  const lastCheck =
    alerts.checkedAt === null
      ? 'Not checked yet'
      : `Last checked ${formatter.formatDateTime(alerts.checkedAt)}`;
  return (
    <IconText icon="time-outline">
      {`${lastCheck}. Your phone decides how often Earthshine may check while it's closed, so a sudden event can be missed.`}
    </IconText>
  );
});
