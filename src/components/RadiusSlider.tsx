import type { Formatter } from '@earthshine/domain/format/Formatter';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@earthshine/domain/geo/radius';
import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

const STEP_KM = 50;

interface Props {
  label: string;
  radiusKm: number;
  formatter: Formatter;
  /** Called when the thumb is released, and after each adjustment with a screen reader. */
  onChange(radiusKm: number): void;
}

/** On iOS, a drag reports values between the steps. */
function roundToStep(radiusKm: number): number {
  return STEP_KM * Math.round(radiusKm / STEP_KM);
}

export function RadiusSlider({
  label,
  radiusKm,
  formatter,
  onChange,
}: Props): ReactNode {
  const { colors } = useTheme();
  const [draftRadiusKm, setDraftRadiusKm] = useState<number | null>(null);
  const valueText = formatter.formatDistance(draftRadiusKm ?? radiusKm);

  function handleValueChange(value: number): void {
    // A screen reader changes the value with no `onSlidingStart` or `onSlidingComplete`.
    if (draftRadiusKm === null) {
      onChange(roundToStep(value));
    } else {
      setDraftRadiusKm(roundToStep(value));
    }
  }

  return (
    <View>
      <View style={styles.row}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="heading">{valueText}</Text>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        minimumValue={MIN_RADIUS_KM}
        maximumValue={MAX_RADIUS_KM}
        step={STEP_KM}
        value={radiusKm}
        tapToSeek
        onSlidingStart={() => setDraftRadiusKm(radiusKm)}
        onValueChange={handleValueChange}
        onSlidingComplete={(value) => {
          onChange(roundToStep(value));
          setDraftRadiusKm(null);
        }}
        minimumTrackTintColor={colors.primaryButton}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primaryButton}
        style={styles.slider}
      />
      <View style={styles.row} aria-hidden>
        <Text variant="caption" color="textMuted">
          {formatter.formatDistance(MIN_RADIUS_KM)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatter.formatDistance(MAX_RADIUS_KM)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  slider: { height: MIN_TOUCH_SIZE },
});
