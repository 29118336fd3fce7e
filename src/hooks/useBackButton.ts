import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useServices } from '../services/AppServices';

/** Replaces the action of Android's back button while `isEnabled` is true and the screen is focused. */
export function useBackButton(listener: () => void, isEnabled = true): void {
  const { system } = useServices();
  const isActive = useIsFocused() && isEnabled;
  // The last subscriber has priority, so a render must not subscribe again.
  const listenerRef = useRef(listener);
  listenerRef.current = listener;

  useEffect(() => {
    if (isActive) {
      return system.interceptBackButton(() => listenerRef.current());
    }
  }, [isActive, system]);
}
