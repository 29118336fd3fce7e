import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../services/AppServices';
import type { DatePickerProps } from '../services/nativeViews';
import { createThemedStyles, useTheme } from '../theme/theme';
import { RedLightFilter } from './RedLightFilter';

export function ThemedDatePicker(
  props: Omit<DatePickerProps, 'isDark'>,
): ReactNode {
  const { DatePicker } = useServices();
  const { isDark } = useTheme();
  return (
    <View style={useStyles().picker}>
      <DatePicker {...props} isDark={isDark} />
      <RedLightFilter />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { alignItems: 'center', backgroundColor: colors.surface },
}));
