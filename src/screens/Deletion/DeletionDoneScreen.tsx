import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page, PageScrollView } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import type { DeletionScope } from '../../stores/AccountStore';
import { DELETION_TEXT_BY_SCOPE } from './deletionText';

interface Props {
  scope: DeletionScope;
  onDone(): void;
}

export function DeletionDoneScreen({ scope, onDone }: Props): ReactNode {
  const { doneTitle, doneMessage } = DELETION_TEXT_BY_SCOPE[scope];
  return (
    <Page>
      <PageHeader title="Earthshine" />
      <PageScrollView>
        <EmptyState scene="earthshine" title={doneTitle} message={doneMessage}>
          <Button label="Start fresh" onPress={onDone} />
        </EmptyState>
      </PageScrollView>
    </Page>
  );
}
