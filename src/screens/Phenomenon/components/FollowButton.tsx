import type { PhenomenonSummary } from '@earthshine/domain/catalog/catalogApi';
import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { applyFollowChanges } from '../../../alerts/alertChanges';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAlertStatus } from '../../../hooks/useAlertStatus';
import {
  useAlertPrefs,
  useEnableAlerts,
  useFollows,
} from '../../../queries/alertQueries';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { AlertStatusBanner } from '../../shared/AlertStatusBanner';

interface Props {
  phenomenon: PhenomenonSummary;
  style: StyleProp<ViewStyle>;
}

export const FollowButton = observer(
  ({ phenomenon, style }: Props): ReactNode => {
    const { alerts } = useRuntime();
    const status = useAlertStatus();
    const { data: prefs } = useAlertPrefs();
    const follows =
      useFollows().data ?? applyFollowChanges([], alerts.unsentChanges);
    const { mutateAsync: enableAlerts } = useEnableAlerts();
    const follow = useMutation({
      mutationFn: async () => {
        await alerts.setFollowed(phenomenon, true);
        // A user who has had alerts before has a token, and keeps their choice.
        if (prefs?.pushToken === null) {
          await enableAlerts();
        }
      },
    });
    const isMuted = status !== 'on' && status !== 'unknown';

    if (!follows.some(({ id }) => id === phenomenon.id)) {
      return (
        <Button
          icon="notifications-outline"
          label="Follow"
          style={style}
          onPress={follow.mutate}
        />
      );
    }
    return (
      <>
        <Button
          variant="secondary"
          icon={isMuted ? 'notifications-off-outline' : 'checkmark'}
          label="Following"
          style={style}
          onPress={() => alerts.setFollowed(phenomenon, false)}
        />
        {(follow.isError || (follow.isSuccess && isMuted)) && (
          <Sheet title="One more step" onClose={follow.reset}>
            <Text>
              You follow {phenomenon.name}, but alerts can't reach this phone
              yet.
            </Text>
            <ErrorText error={follow.error} />
            <AlertStatusBanner status={status} />
          </Sheet>
        )}
      </>
    );
  },
);
