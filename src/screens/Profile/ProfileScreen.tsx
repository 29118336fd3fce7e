import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Page, PageScrollView } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { SectionLabel } from '../../components/SectionLabel';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/AppServices';
import { DELETION_PENDING_MESSAGE } from '../Deletion/deletionText';
import { AccountCard } from './components/AccountCard';
import { DisplayCard } from './components/DisplayCard';
import { ExportButton } from './components/ExportButton';
import { PasskeyCard } from './components/PasskeyCard';

export const ProfileScreen = observer(
  ({ navigation }: StackScreenProps<'Profile'>): ReactNode => {
    const { accountId, isDeletionPending } = useRuntime().session;
    const { appVersion } = useServices();
    return (
      <Page>
        <PageHeader title="Profile & data" onBack={navigation.goBack} />
        <PageScrollView>
          {isDeletionPending ? (
            <Banner icon="time-outline" message={DELETION_PENDING_MESSAGE} />
          ) : (
            <AccountCard />
          )}

          <Card>
            <ListRow
              icon="star-outline"
              title="Saved places"
              onPress={() => navigation.navigate('SavedPlaces')}
            />
            <ListRow
              icon="notifications-outline"
              title="Alerts"
              onPress={() => navigation.navigate('AlertSettings')}
            />
          </Card>

          <SectionLabel>Display</SectionLabel>
          <DisplayCard />

          {accountId !== null && !isDeletionPending && (
            <>
              <SectionLabel>Passkeys</SectionLabel>
              <PasskeyCard />
            </>
          )}

          <SectionLabel>Your data</SectionLabel>
          <Card>
            {!isDeletionPending && <ExportButton />}
            <Button
              variant="danger"
              label="Delete my account and data"
              icon="trash-outline"
              onPress={() => navigation.navigate('Deletion')}
            />
          </Card>

          <SectionLabel>About</SectionLabel>
          <Card>
            <ListRow
              icon="shield-checkmark-outline"
              title="Privacy"
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon="library-outline"
              title="Data credits"
              onPress={() => navigation.navigate('Credits')}
            />
            <ListRow icon="moon-outline" title="Version" value={appVersion} />
          </Card>
        </PageScrollView>
      </Page>
    );
  },
);
