import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page, PageScrollView } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Page>
      <PageHeader title="Earthshine" />
      <PageScrollView>
        <EmptyState
          scene="cloud"
          title="Something went wrong"
          message="Earthshine hit a problem. What you saved is still on this phone."
        >
          <Button label="Try again" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </PageScrollView>
    </Page>
  );
}
