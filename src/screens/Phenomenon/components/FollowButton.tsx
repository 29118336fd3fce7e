import { canReachVerdict } from '@earthshine/domain/alerts/bestVerdict';
import type { PhenomenonSummary } from '@earthshine/domain/catalog/catalogApi';
import { VERDICT_LABELS } from '@earthshine/domain/forecast/score';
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
    const followed = follows.find(({ id }) => id === phenomenon.id);

    if (!followed) {
      return (
        <Button
          icon="notifications-outline"
          label="Follow"
          style={style}
          onPress={follow.mutate}
        />
      );
    }
    const isBelowMinVerdict =
      prefs !== undefined && !canReachVerdict(followed, prefs.minVerdict);
    return (
      <>
        <Button
          variant="secondary"
          icon={
            isMuted || isBelowMinVerdict
              ? 'notifications-off-outline'
              : 'checkmark'
          }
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
        {follow.isSuccess && !isMuted && isBelowMinVerdict && (
          <Sheet title="No alerts for this one" onClose={follow.reset}>
            <Text>
              {`Your alerts start at “${VERDICT_LABELS[prefs.minVerdict]}”, and this sight never rates that high.`}
            </Text>
            {canReachVerdict(followed, 'possible') && (
              <Button
                label="Include “Possible” sights"
                onPress={() => alerts.updatePrefs({ minVerdict: 'possible' })}
              />
            )}
          </Sheet>
        )}
      </>
    );
  },
);
