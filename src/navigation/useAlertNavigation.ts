import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import type { OpenedAlert } from '../services/alertServices';
import { useServices } from '../services/AppServices';

/** Returns a function that marks an alert as read and shows its phenomenon above the current screen. */
export function useOpenAlert(): (alert: OpenedAlert) => void {
  const navigation = useNavigation();
  const { alerts } = useRuntime();
  return useCallback(
    ({ id, phenomenonId }) => {
      navigation.dispatch(StackActions.push('Phenomenon', { phenomenonId }));
      alerts.markOpened(id);
    },
    [navigation, alerts],
  );
}

/** Opens each tapped notification. Call it inside a screen, where navigation is ready. */
export function useAlertNavigation(): void {
  const { pushGateway } = useServices();
  const openAlert = useOpenAlert();
  useEffect(() => pushGateway.onOpen(openAlert), [pushGateway, openAlert]);
}
