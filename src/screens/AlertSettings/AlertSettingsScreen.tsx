import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { Page, PageScrollView } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { useAlertStatus } from '../../hooks/useAlertStatus';
import type { StackScreenProps } from '../../navigation/routes';
import { useAlertPrefs } from '../../queries/alertQueries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AlertStatusBanner } from '../shared/AlertStatusBanner';
import { FollowingCard } from './components/FollowingCard';
import { KindsCard } from './components/KindsCard';
import { LastCheckNote } from './components/LastCheckNote';
import { LimitsCard } from './components/LimitsCard';
import { MainSwitchCard } from './components/MainSwitchCard';

export const AlertSettingsScreen = observer(
  ({ navigation }: StackScreenProps<'AlertSettings'>): ReactNode => {
    const { isOnline } = useRuntime().deviceStatus;
    const { data: prefs, error, refetch } = useAlertPrefs();
    const status = useAlertStatus();
    return (
      <Page>
        <PageHeader title="Alerts" onBack={navigation.goBack} />
        <PageScrollView>
          {!prefs && !error && <Skeleton cardHeights={[104, 170, 170]} />}
          {!prefs && error && (
            <ErrorState
              title="Couldn't load your settings"
              error={error}
              onRetry={refetch}
            />
          )}
          {prefs && (
            <>
              {(!isOnline || error) && (
                <Banner
                  icon="cloud-offline-outline"
                  message="Can't reach Earthshine. Changes are kept on this phone and sent later."
                />
              )}
              <MainSwitchCard prefs={prefs} />
              {prefs.enabled && <AlertStatusBanner status={status} />}
              <SectionLabel>Tell me when</SectionLabel>
              <KindsCard prefs={prefs} />
              <LimitsCard prefs={prefs} />
              <SectionLabel>Following</SectionLabel>
              <FollowingCard prefs={prefs} />
              {status === 'on' && <LastCheckNote />}
            </>
          )}
        </PageScrollView>
      </Page>
    );
  },
);
