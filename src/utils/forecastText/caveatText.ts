import {
  type Caveat,
  getCaveatLabel,
} from '@earthshine/domain/forecast/caveats';
import {
  type ForecastWindow,
  isWeatherDependent,
} from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { getCompassPoint } from '@earthshine/domain/geo/compassPoints';
import type { IconName } from '../../components/Icon';

/** A limit on a verdict: one of the five caveats, an estimated input, or old data. */
export interface Qualification {
  icon: IconName;
  label: string;
  sentence: string;
}

const ICON_BY_CAVEAT: Record<Caveat, IconName> = {
  faint: 'eye-outline',
  cameraOnly: 'camera-outline',
  lowHorizon: 'trending-down-outline',
  moonlit: 'moon-outline',
  clouded: 'cloud-outline',
};

function describeCaveat(
  caveat: Caveat,
  { conditions, target, evidence }: ForecastWindow,
  formatter: Formatter,
): string {
  switch (caveat) {
    case 'faint':
      return evidence.kind === 'meteorShower'
        ? 'Only a few meteors an hour will be bright enough to see, so expect long waits.'
        : 'This will be faint to the naked eye, and easy to miss.';
    case 'cameraOnly':
      return "Your eyes won't pick this up. A camera on a long exposure might.";
    case 'lowHorizon':
      return `This is low in the sky at the best time, so you need an open view to the ${getCompassPoint(target?.azimuthDeg ?? 0).name}.`;
    case 'moonlit': {
      const until = conditions.moonsetAt
        ? ` until ${formatter.formatTime(conditions.moonsetAt)}`
        : '';
      return `The moon is ${conditions.moonIlluminationPct}% lit and up${until}, so this will look washed out.`;
    }
    case 'clouded':
      return conditions.weatherSource === 'estimate'
        ? `Cloud usually covers ${conditions.cloudCoverPct}% of the sky at this time of year, so this is often hidden.`
        : `Cloud is forecast to cover ${conditions.cloudCoverPct}% of the sky, so this will probably be hidden.`;
  }
}

export function listQualifications(
  window: ForecastWindow,
  formatter: Formatter,
): Qualification[] {
  const { conditions, evidence } = window;
  const qualifications = window.caveats.map((caveat): Qualification => ({
    icon: ICON_BY_CAVEAT[caveat],
    label: getCaveatLabel(caveat, conditions.weatherSource),
    sentence: describeCaveat(caveat, window, formatter),
  }));

  if (conditions.obstruction) {
    const label = conditions.obstruction === 'fog' ? 'Fog' : 'Heavy rain';
    qualifications.push({
      icon: 'rainy-outline',
      label,
      sentence: `${label} is forecast, and may spoil the view.`,
    });
  }
  if (isWeatherDependent(window) && conditions.weatherSource === 'estimate') {
    const month = formatter.toLocalDateTime(window.peakAt).format('MMMM');
    qualifications.push({
      icon: 'stats-chart-outline',
      label: 'Typical weather',
      sentence: `Typical weather for ${month}, not a forecast.`,
    });
  }
  if (evidence.kind === 'aurora' && evidence.kpSource === 'estimate') {
    qualifications.push({
      icon: 'pulse-outline',
      label: 'Typical activity',
      sentence: "Typical aurora activity, not tonight's forecast.",
    });
  }
  if (formatter.now > Date.parse(window.staleAt)) {
    qualifications.push({
      icon: 'time-outline',
      label: 'Stale',
      sentence:
        'The data behind this score is over six hours old, and conditions may have changed.',
    });
  }
  return qualifications;
}
