import type { SunMoonEventKind } from '@earthshine/domain/astronomy/sunMoonEvents';
import type { ClockDay } from '@earthshine/domain/fieldClock/clockDays';
import type { TideEvent } from '@earthshine/domain/fieldClock/fieldClockApi';
import {
  listPhaseIntervals,
  listMoonlessDarkIntervals,
} from '@earthshine/domain/fieldClock/skySpans';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { containsTime, type Interval } from '@earthshine/domain/time/interval';
import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../theme/colors';

export type RowTopic =
  | 'goldenHour'
  | 'blueHour'
  | 'darkestSky'
  | 'partlyMoonlitSky'
  | 'sun'
  | 'moon'
  | 'tide';

interface RowAppearance {
  topic: RowTopic;
  label: string;
  icon: IconName;
  color: ColorName;
}

/** One line of a day's list. An instant has equal `start` and `end`. */
export interface ClockRow extends RowAppearance, Interval {
  timeText: string;
}

export const RISE_SET_APPEARANCES: (RowAppearance & {
  kind: SunMoonEventKind;
})[] = [
  {
    kind: 'sunrise',
    topic: 'sun',
    label: 'Sunrise',
    icon: 'arrow-up-outline',
    color: 'land',
  },
  {
    kind: 'sunset',
    topic: 'sun',
    label: 'Sunset',
    icon: 'arrow-down-outline',
    color: 'land',
  },
  {
    kind: 'moonrise',
    topic: 'moon',
    label: 'Moonrise',
    icon: 'moon-outline',
    color: 'textMuted',
  },
  {
    kind: 'moonset',
    topic: 'moon',
    label: 'Moonset',
    icon: 'moon-outline',
    color: 'textMuted',
  },
];

/** Omits a bound that is only the edge of `day`. */
function formatInterval(
  { start, end }: Interval,
  day: Interval,
  formatter: Formatter,
): string {
  if (start === day.start) {
    return end === day.end ? 'All day' : `Until ${formatter.formatTime(end)}`;
  }
  return end === day.end
    ? `From ${formatter.formatTime(start)}`
    : formatter.formatTimeRange(start, end);
}

function listLightRows(day: ClockDay, formatter: Formatter): ClockRow[] {
  const moonlessIntervals = listMoonlessDarkIntervals(day.spans);
  const hasMoonlessDarkness = moonlessIntervals.length > 0;
  const hasMoonlitDarkness = day.spans.some(
    ({ lightPhase, isMoonUp }) => lightPhase === 'darkness' && isMoonUp,
  );
  const groups: (RowAppearance & { intervals: Interval[] })[] = [
    {
      topic: 'goldenHour',
      label: 'Golden hour',
      icon: 'sunny-outline',
      color: 'land',
      intervals: listPhaseIntervals(day.spans, 'goldenHour'),
    },
    {
      topic: 'blueHour',
      label: 'Blue hour',
      icon: 'contrast-outline',
      color: 'sky',
      intervals: listPhaseIntervals(day.spans, 'blueHour'),
    },
    {
      topic: hasMoonlessDarkness ? 'partlyMoonlitSky' : 'darkestSky',
      label: hasMoonlessDarkness
        ? 'Darkness, partly moonlit'
        : 'Darkness, moonlit',
      icon: 'star-outline',
      color: 'sky',
      intervals: hasMoonlitDarkness
        ? listPhaseIntervals(day.spans, 'darkness')
        : [],
    },
    {
      topic: 'darkestSky',
      label: 'Dark sky, no moon',
      icon: 'sparkles-outline',
      color: 'sky',
      intervals: moonlessIntervals,
    },
  ];
  return groups.flatMap(({ intervals, ...appearance }) =>
    intervals.map((interval) => ({
      ...appearance,
      ...interval,
      timeText: formatInterval(interval, day, formatter),
    })),
  );
}

/** Returns the light, rise, set and tide rows of `day`, ascending by start. */
export function listClockRows(
  day: ClockDay,
  tides: TideEvent[],
  formatter: Formatter,
): ClockRow[] {
  const createInstantRow = (
    appearance: RowAppearance,
    time: number,
  ): ClockRow => ({
    ...appearance,
    start: time,
    end: time,
    timeText: formatter.formatTime(time),
  });
  const riseSetRows = RISE_SET_APPEARANCES.flatMap(({ kind, ...appearance }) =>
    day.events
      .filter((event) => event.kind === kind)
      .map(({ time }) => createInstantRow(appearance, time)),
  );
  const tideRows = tides
    .filter(({ time }) => containsTime(day, Date.parse(time)))
    .map(({ kind, heightM, time }) => {
      const label = `${kind === 'high' ? 'High' : 'Low'} tide · ${formatter.formatHeight(heightM)}`;
      return createInstantRow(
        { topic: 'tide', label, icon: 'water-outline', color: 'sea' },
        Date.parse(time),
      );
    });
  return [...listLightRows(day, formatter), ...riseSetRows, ...tideRows].sort(
    (first, second) => first.start - second.start,
  );
}
