import type { AlertPrefs } from '@earthshine/domain/alerts/alertPrefs';
import { canReachVerdict } from '@earthshine/domain/alerts/bestVerdict';
import { VERDICT_LABELS } from '@earthshine/domain/forecast/score';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TypeIcon } from '../../../components/TypeIcon';
import { useFollows } from '../../../queries/alertQueries';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { SPACING } from '../../../theme/metrics';

export const FollowingCard = observer(
  ({ prefs: { minVerdict } }: { prefs: AlertPrefs }): ReactNode => {
    const navigation = useNavigation();
    const { alerts } = useRuntime();
    const { data: phenomena, error, refetch } = useFollows();

    if (!phenomena) {
      return error ? (
        <Banner
          icon="cloud-offline-outline"
          message="Couldn't load what you follow."
          action={{ label: 'Try again', onPress: refetch }}
        />
      ) : (
        <Skeleton cardHeights={[70]} />
      );
    }
    return (
      <Card>
        {phenomena.length === 0 && (
          <Text color="textMuted">
            Nothing yet. Open anything on Today or Explore, and tap Follow.
          </Text>
        )}
        {phenomena.map((phenomenon) => (
          <View key={phenomenon.id} style={styles.row}>
            <Touchable
              style={styles.link}
              onPress={() =>
                navigation.navigate('Phenomenon', {
                  phenomenonId: phenomenon.id,
                })
              }
            >
              <TypeIcon type={phenomenon.type} family={phenomenon.family} />
              <View style={styles.name}>
                <Text variant="heading">{phenomenon.name}</Text>
                {phenomenon.bestVerdict &&
                  !canReachVerdict(phenomenon, minVerdict) && (
                    <Text variant="caption" color="textMuted">
                      {`No alerts: “${VERDICT_LABELS[phenomenon.bestVerdict]}” at best`}
                    </Text>
                  )}
              </View>
            </Touchable>
            <Button
              variant="link"
              label="Unfollow"
              accessibilityLabel={`Unfollow ${phenomenon.name}`}
              style={styles.unfollow}
              onPress={() => alerts.setFollowed(phenomenon, false)}
            />
          </View>
        ))}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  link: {
    flexGrow: 1,
    flexBasis: '65%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  name: { flex: 1 },
  unfollow: { paddingHorizontal: 0 },
});
