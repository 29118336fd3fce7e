import type {
  PhenomenonDetail,
  PhenomenonSummary,
} from '@earthshine/domain/catalog/catalogApi';
import { findSkyTarget } from '@earthshine/domain/sky/skyTargets';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useStorageWrite } from '../../../hooks/useStorageWrite';
import type { TripItem } from '../../../stores/trip/tripItem';
import { SPACING } from '../../../theme/metrics';
import { FailureBanner } from '../../shared/FailureBanner';
import { FollowButton } from './FollowButton';
import { TripButton } from './TripButton';

interface Props {
  summary: PhenomenonSummary;
  detail: PhenomenonDetail | undefined;
  tripItem: TripItem;
}

function SkyViewButton({ skyObjectId }: { skyObjectId: string }): ReactNode {
  const navigation = useNavigation();
  // A newer server can name an object that this version of the app lacks.
  return (
    findSkyTarget(skyObjectId) && (
      <Button
        variant="secondary"
        icon="telescope-outline"
        label="Open in Sky view"
        style={styles.button}
        onPress={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Sky', params: { skyObjectId } },
            { pop: true },
          )
        }
      />
    )
  );
}

export function PhenomenonActions({
  summary,
  detail,
  tripItem,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { runWrite, errorMessage } = useStorageWrite();
  return (
    <>
      <View style={styles.row}>
        <FollowButton phenomenon={summary} style={styles.button} />
        <TripButton item={tripItem} style={styles.button} runWrite={runWrite} />
        <Button
          variant="secondary"
          icon="create-outline"
          label="Log sighting"
          style={styles.button}
          onPress={() =>
            navigation.navigate('JournalEntry', {
              subject: { name: summary.name, phenomenon: summary },
            })
          }
        />
        {detail?.skyObjectId !== undefined && (
          <SkyViewButton skyObjectId={detail.skyObjectId} />
        )}
      </View>
      <FailureBanner message={errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
