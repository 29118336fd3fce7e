import { QueryClientProvider } from '@tanstack/react-query';
import { autorun } from 'mobx';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '../services/AppServices';
import type { DeletionScope } from '../stores/AccountStore';
import { createRuntime, type Runtime, startRuntime } from './runtime';
import { RuntimeContext } from './RuntimeContext';

interface Props extends PropsWithChildren {
  /** Called when the phone has been erased. The provider must then be unmounted. */
  onDeleted(scope: DeletionScope): void;
}

/** Renders nothing, behind the splash screen, until the stored data has loaded. */
export function RuntimeProvider({ onDeleted, children }: Props): ReactNode {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    const newRuntime = createRuntime(services);
    const startup = startRuntime(newRuntime, services).then((stopRuntime) => {
      setRuntime(newRuntime);
      return stopRuntime;
    }, showBoundary);
    startup.then(() => services.system.hideSplashScreen());
    return () => {
      startup.then((stopRuntime) => stopRuntime?.());
    };
  }, [services, showBoundary]);

  useEffect(
    () =>
      autorun(() => {
        const scope = runtime?.account.completedDeletion;
        if (scope) {
          onDeleted(scope);
        }
      }),
    [runtime, onDeleted],
  );

  return (
    runtime && (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          {children}
        </QueryClientProvider>
      </RuntimeContext>
    )
  );
}
