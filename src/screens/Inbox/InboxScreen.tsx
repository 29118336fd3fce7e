import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Page, PageScrollView } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { Skeleton } from '../../components/Skeleton';
import { useAlertStatus } from '../../hooks/useAlertStatus';
import { useFormatter } from '../../hooks/useFormatter';
import type { StackScreenProps } from '../../navigation/routes';
import { useOpenAlert } from '../../navigation/useAlertNavigation';
import { useInbox } from '../../queries/alertQueries';
import { AlertStatusBanner } from '../shared/AlertStatusBanner';
import { InboxCard } from './components/InboxCard';

export const InboxScreen = observer(
  ({ navigation }: StackScreenProps<'Inbox'>): ReactNode => {
    const { data: items, error, refetch } = useInbox();
    const status = useAlertStatus();
    const formatter = useFormatter();
    const openAlert = useOpenAlert();
    return (
      <Page>
        <PageHeader title="Inbox" onBack={navigation.goBack}>
          <IconButton
            icon="options-outline"
            label="Alert settings"
            onPress={() => navigation.navigate('AlertSettings')}
          />
        </PageHeader>
        <PageScrollView>
          <AlertStatusBanner status={status} />
          {!items && !error && <Skeleton cardHeights={[120, 120, 120]} />}
          {!items && error && (
            <ErrorState
              title="Couldn't load your alerts"
              error={error}
              onRetry={refetch}
            />
          )}
          {items && error && (
            <Banner
              icon="cloud-offline-outline"
              message="Couldn't check for newer alerts."
              action={{ label: 'Try again', onPress: refetch }}
            />
          )}
          {items?.length === 0 && (
            <EmptyState
              scene="lookout"
              title="No alerts yet"
              message="Follow what you'd love to see, and you'll hear when the time is right. Rare sights nearby turn up here too."
            >
              <Button
                icon="compass-outline"
                label="Find something to follow"
                onPress={() => navigation.popTo('Tabs', { screen: 'Explore' })}
              />
            </EmptyState>
          )}
          {items?.map((item) => (
            <InboxCard
              key={item.id}
              item={item}
              formatter={formatter}
              onPress={() => openAlert(item)}
            />
          ))}
        </PageScrollView>
      </Page>
    );
  },
);
