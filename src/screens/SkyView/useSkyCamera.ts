import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/AppServices';

type CameraProblem = 'denied' | 'failed';

export interface SkyCamera {
  isOn: boolean;
  problem: CameraProblem | null;
  switchOn(): Promise<void>;
  switchOff(): void;
  reportFailure(): void;
}

/** Holds the camera's switch and permission. `problem` is cleared when the user leaves the screen. */
export function useSkyCamera(isScreenActive: boolean): SkyCamera {
  const { camera } = useServices();
  const { preferences } = useRuntime();
  const [isOn, setOn] = useState(false);
  const [problem, setProblem] = useState<CameraProblem | null>(null);

  const saveChoice = useCallback(
    (isSkyCameraOn: boolean) => {
      setOn(isSkyCameraOn);
      preferences.updateValues({ isSkyCameraOn });
    },
    [preferences],
  );

  // A refusal is saved as "off", so the prompt returns only on request.
  useEffect(() => {
    if (preferences.values.isSkyCameraOn) {
      camera.requestPermission().then(saveChoice);
    }
  }, [camera, preferences, saveChoice]);

  useEffect(() => {
    if (!isScreenActive) {
      setProblem(null);
    }
  }, [isScreenActive]);

  return {
    isOn,
    problem,
    switchOn: async () => {
      const isAllowed = await camera.requestPermission();
      saveChoice(isAllowed);
      setProblem(isAllowed ? null : 'denied');
    },
    switchOff: () => saveChoice(false),
    reportFailure: () => {
      setOn(false);
      setProblem('failed');
    },
  };
}
