import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { useSearchArea } from '../../hooks/useSearchArea';
import { HeaderActions } from '../shared/HeaderActions';
import { PlaceButton } from '../shared/PlaceButton';
import { PlacePrompt } from '../shared/PlacePrompt';
import { TodayContent } from './components/TodayContent';

export const TodayScreen = observer((): ReactNode => {
  const area = useSearchArea();
  return (
    <Page>
      <PageHeader title="Today" subtitle={<PlaceButton showsRadius />}>
        <HeaderActions />
      </PageHeader>
      {area ? (
        <TodayContent key={`${area.lat},${area.lon}`} area={area} />
      ) : (
        <PlacePrompt />
      )}
    </Page>
  );
});
