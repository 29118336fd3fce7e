import type { AlertPrefs } from '@earthshine/domain/alerts/alertPrefs';
import {
  type Verdict,
  VERDICT_LABELS,
} from '@earthshine/domain/forecast/score';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChipGroup, SelectableChip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { RadiusSlider } from '../../../components/RadiusSlider';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { SPACING } from '../../../theme/metrics';
import { QuietHoursRow } from './QuietHoursRow';

const VERDICT_CHOICES: Verdict[] = ['possible', 'worth'];

export const LimitsCard = observer(
  ({ prefs }: { prefs: AlertPrefs }): ReactNode => {
    const { alerts } = useRuntime();
    const formatter = useFormatter();
    const [isDistanceOpen, setIsDistanceOpen] = useState(false);
    return (
      <Card>
        <QuietHoursRow quietHours={prefs} />
        <ListRow
          title="Distance"
          value={formatter.formatDistance(prefs.radiusKm)}
          onPress={() => setIsDistanceOpen(true)}
        />
        <View role="radiogroup" aria-label="At least" style={styles.verdictRow}>
          <Text variant="bodyStrong">At least</Text>
          <ChipGroup>
            {VERDICT_CHOICES.map((minVerdict) => (
              <SelectableChip
                key={minVerdict}
                role="radio"
                label={VERDICT_LABELS[minVerdict]}
                isSelected={prefs.minVerdict === minVerdict}
                onPress={() => alerts.updatePrefs({ minVerdict })}
              />
            ))}
          </ChipGroup>
        </View>
        {isDistanceOpen && (
          <Sheet title="Distance" onClose={() => setIsDistanceOpen(false)}>
            <Text color="textMuted">
              How far you'd travel from the place shown on Today.
            </Text>
            <RadiusSlider
              label="Alert me within"
              radiusKm={prefs.radiusKm}
              formatter={formatter}
              onChange={(radiusKm) => alerts.updatePrefs({ radiusKm })}
            />
          </Sheet>
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  verdictRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
