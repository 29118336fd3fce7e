import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';

const MESSAGE_BY_STATUS = {
  found: null,
  denied:
    'Location is off for Earthshine. Choose a place instead, or allow it in Settings.',
  unavailable: "Your phone couldn't find its position. Choose a place instead.",
};

interface DeviceLocator {
  /** Resolves to true when the phone's location has become the current place. */
  locateDevice(): Promise<boolean>;
  isLocating: boolean;
  failureMessage: string | null;
}

export function useLocateDevice(): DeviceLocator {
  const { places } = useRuntime();
  const {
    mutateAsync,
    isPending,
    data: status,
  } = useMutation({ mutationFn: () => places.selectDevicePosition() });
  return {
    locateDevice: async () => (await mutateAsync()) === 'found',
    isLocating: isPending,
    failureMessage: status ? MESSAGE_BY_STATUS[status] : null,
  };
}
