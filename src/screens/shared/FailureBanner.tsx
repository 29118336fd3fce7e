import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';

/** Renders nothing while `message` is null. */
export function FailureBanner({
  message,
}: {
  message: string | null;
}): ReactNode {
  return (
    message !== null && <Banner icon="alert-circle-outline" message={message} />
  );
}
