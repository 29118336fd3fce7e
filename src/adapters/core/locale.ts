import {
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { LocaleService } from '../../services/coreServices';

export const locale: LocaleService = {
  uses24HourClock,
  usesMetricSystem,
  getTimeZone,
  getUtcOffsetMinutes: (time) => -new Date(time).getTimezoneOffset(),
};
