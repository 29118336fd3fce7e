import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { useSearchArea } from '../../hooks/useSearchArea';
import { HeaderActions } from '../shared/HeaderActions';
import { PlaceButton } from '../shared/PlaceButton';
import { PlacePrompt } from '../shared/PlacePrompt';
import { FieldClockContent } from './components/FieldClockContent';

export const FieldClockScreen = observer((): ReactNode => {
  const area = useSearchArea();
  return (
    <Page>
      <PageHeader title="Field clock" subtitle={<PlaceButton />}>
        <HeaderActions />
      </PageHeader>
      {area ? <FieldClockContent area={area} /> : <PlacePrompt />}
    </Page>
  );
});
