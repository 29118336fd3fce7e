import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import {
  Page,
  PageScrollView,
  usePageContentStyle,
} from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useNow } from '../../hooks/useNow';
import { useStorageWrite } from '../../hooks/useStorageWrite';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/AppServices';
import { getTripKey, type TripItem } from '../../stores/trip/tripItem';
import { FailureBanner } from '../shared/FailureBanner';
import { TripCard } from './components/TripCard';
import { formatTripList, listTripSections } from './tripSections';

export const TripListScreen = observer(
  ({ navigation }: StackScreenProps<'TripList'>): ReactNode => {
    const { trip, preferences } = useRuntime();
    const { locale, system } = useServices();
    const { runWrite, errorMessage } = useStorageWrite();
    const [removedItem, setRemovedItem] = useState<TripItem | null>(null);
    const footerStyle = usePageContentStyle();
    const sections = listTripSections(trip.items, {
      now: useNow(),
      units: preferences.units,
      timeFormat: preferences.timeFormat,
      locale,
      timeZoneRules: null,
    });

    const removeItem = (item: TripItem): void =>
      runWrite(
        () => trip.removeItem(item),
        () => setRemovedItem(item),
      );
    const restoreItem = (item: TripItem): void =>
      runWrite(
        () => trip.addItem(item),
        () => setRemovedItem(null),
      );

    return (
      <Page>
        <PageHeader title="Trip list" onBack={navigation.goBack}>
          {sections.length > 0 && (
            <IconButton
              icon="share-outline"
              label="Share trip list"
              onPress={() => system.shareText(formatTripList(sections))}
            />
          )}
        </PageHeader>
        <PageScrollView>
          {sections.length === 0 && (
            <EmptyState
              scene="lookout"
              title="What would you travel for?"
              message="Tap Trip on anything you'd like to see. It lands here, under the best month to go."
            >
              <Button
                label="Find something to see"
                icon="compass-outline"
                onPress={navigation.goBack}
              />
            </EmptyState>
          )}
          {sections.map(({ title, rows }) => (
            <Fragment key={title}>
              <SectionLabel>{title}</SectionLabel>
              {rows.map((row) => (
                <TripCard
                  key={getTripKey(row.item)}
                  row={row}
                  onRemove={() => removeItem(row.item)}
                />
              ))}
            </Fragment>
          ))}
        </PageScrollView>
        {(removedItem !== null || errorMessage !== null) && (
          <View style={footerStyle}>
            <FailureBanner message={errorMessage} />
            {removedItem && (
              <Banner
                icon="trash-outline"
                message={`Removed ${removedItem.phenomenon.name}.`}
                action={{
                  label: 'Undo',
                  onPress: () => restoreItem(removedItem),
                }}
              />
            )}
          </View>
        )}
      </Page>
    );
  },
);
