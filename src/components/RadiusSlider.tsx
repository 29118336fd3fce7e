import { KM_PER_DISTANCE_UNIT } from '@earthshine/domain/format/formatOptions';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { RADIUS_CHOICES, roundRadiusKm } from '@earthshine/domain/geo/radius';
import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

interface Props {
  label: string;
  radiusKm: number;
  formatter: Formatter;
  /** Called when the thumb is released, and after each adjustment with a screen reader. */
  onChange(radiusKm: number): void;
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
  const { min, max, step } = RADIUS_CHOICES[formatter.units];
  const kmPerUnit = KM_PER_DISTANCE_UNIT[formatter.units];

  /** `value` is in the user's unit. On iOS, a drag reports values between the steps. */
  function toRadiusKm(value: number): number {
    return roundRadiusKm(value * kmPerUnit, formatter.units);
  }

  function handleValueChange(value: number): void {
    // A screen reader changes the value with no `onSlidingStart` or `onSlidingComplete`.
    if (draftRadiusKm === null) {
      onChange(toRadiusKm(value));
    } else {
      setDraftRadiusKm(toRadiusKm(value));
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
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={Math.round(radiusKm / kmPerUnit)}
        tapToSeek
        onSlidingStart={() => setDraftRadiusKm(radiusKm)}
        onValueChange={handleValueChange}
        onSlidingComplete={(value) => {
          onChange(toRadiusKm(value));
          setDraftRadiusKm(null);
        }}
        minimumTrackTintColor={colors.primaryButton}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primaryButton}
        style={styles.slider}
      />
      <View style={styles.row} aria-hidden>
        <Text variant="caption" color="textMuted">
          {formatter.formatDistance(min * kmPerUnit)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatter.formatDistance(max * kmPerUnit)}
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
