import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import {
  Page,
  PageScrollView,
  usePageContentStyle,
} from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { SectionLabel } from '../../components/SectionLabel';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { CurrentPlaceOptions } from '../shared/CurrentPlaceOptions';
import { PlaceSyncBanner } from './components/PlaceSyncBanner';

export const SavedPlacesScreen = observer(
  ({ navigation }: StackScreenProps<'SavedPlaces'>): ReactNode => {
    const { items } = useRuntime().places.saved;
    const footerStyle = usePageContentStyle();
    return (
      <Page>
        <PageHeader title="Saved places" onBack={navigation.goBack} />
        <PageScrollView>
          <PlaceSyncBanner />
          {items.length === 0 && (
            <EmptyState
              scene="lookout"
              title="No saved places yet"
              message="Save home, a cabin or a dark-sky spot, and switch between them in one tap."
            />
          )}
          <SectionLabel>Current place</SectionLabel>
          <Card>
            <CurrentPlaceOptions
              onEdit={(place) => navigation.navigate('PlaceEditor', { place })}
            />
          </Card>
        </PageScrollView>
        <View style={[footerStyle, styles.footer]}>
          <Button
            label="Add a place"
            icon="add"
            onPress={() => navigation.navigate('PlaceEditor')}
          />
        </View>
      </Page>
    );
  },
);

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
