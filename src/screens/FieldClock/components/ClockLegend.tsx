import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { SKY_SHADES } from './SkyBar';

export function ClockLegend(): ReactNode {
  const styles = useStyles();
  const { colors, adaptColor } = useTheme();
  const entries = [
    ...Object.values(SKY_SHADES).map(({ label, color }) => ({
      label,
      color: adaptColor(color),
      shape: styles.square,
    })),
    { label: 'Moon up', color: colors.textMuted, shape: styles.horizontalLine },
    { label: 'Tide', color: colors.sea, shape: styles.thinLine },
    { label: 'Now', color: colors.primaryButton, shape: styles.verticalLine },
  ];
  return (
    <>
      <SectionLabel>Key</SectionLabel>
      <View style={styles.entries}>
        {entries.map(({ label, color, shape }) => (
          <View key={label} style={styles.entry}>
            <View style={[shape, { backgroundColor: color }]} />
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entries: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  entry: {
    minWidth: '33%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: SPACING.sm,
  },
  square: {
    width: 14,
    height: 14,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderRadius: RADIUS.badge,
  },
  horizontalLine: { width: 14, height: 5, borderRadius: RADIUS.pill },
  thinLine: { width: 14, height: 2 },
  verticalLine: { width: 3, height: 14, marginHorizontal: 5.5 },
}));
