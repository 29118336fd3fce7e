import type { ForecastWindow } from '@earthshine/domain/forecast/forecastApi';
import {
  computeScore,
  type FactorName,
  type Factors,
} from '@earthshine/domain/forecast/score';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { describeEvidence } from './evidenceText';

type Factor = ForecastWindow['factors'][number];

/** Returns the points that the window would gain if this one factor were 1. */
export function getFactorCost(
  { factors, score }: ForecastWindow,
  factorName: FactorName,
): number {
  const idealFactors: Factors = {
    season: 1,
    darkness: 1,
    clarity: 1,
    signal: 1,
    moon: 1,
  };
  for (const { name, value } of factors) {
    idealFactors[name] = name === factorName ? 1 : value;
  }
  return computeScore(idealFactors) - score;
}

function describeDarkness(
  value: number,
  { sunAltitudeDeg, isMoonUp }: ForecastWindow['conditions'],
): string {
  if (sunAltitudeDeg <= -18) {
    return `Full night, moon ${isMoonUp ? 'up' : 'down'}`;
  }
  return value < 1
    ? `Twilight, sun ${-sunAltitudeDeg}° below the horizon`
    : "Doesn't need full darkness";
}

export function describeFactor(
  { name, value }: Factor,
  { conditions, evidence, caveats }: ForecastWindow,
  formatter: Formatter,
): string {
  switch (name) {
    case 'season':
      return value === 1 ? 'Peak season' : 'Edge of the season';
    case 'darkness':
      return describeDarkness(value, conditions);
    case 'clarity':
      if (!conditions.isCloudRelevant) {
        return "Cloud doesn't hide this";
      }
      return `${conditions.weatherSource === 'estimate' ? 'Typically ' : ''}${conditions.cloudCoverPct}% cloud`;
    case 'signal': {
      const isDimmedByHaze =
        evidence.kind === 'faintObject' && caveats.includes('lowHorizon');
      return `${describeEvidence(evidence, formatter)}${isDimmedByHaze ? ', dimmed by haze near the horizon' : ''}`;
    }
    case 'moon':
      return `Moon up and ${conditions.moonIlluminationPct}% lit`;
  }
}

/** Returns a phrase such as "Clear and moonless"; null when the sky is irrelevant or only estimated. */
function describeSky({ conditions }: ForecastWindow): string | null {
  const {
    isCloudRelevant,
    weatherSource,
    cloudCoverPct,
    sunAltitudeDeg,
    isMoonUp,
  } = conditions;
  if (!isCloudRelevant || weatherSource === 'estimate') {
    return null;
  }
  const cloud = cloudCoverPct <= 15 ? 'Clear' : `${cloudCoverPct}% cloudy`;
  return sunAltitudeDeg < -12 && !isMoonUp ? `${cloud} and moonless` : cloud;
}

function summarizeEvidence(
  { evidence, verdict }: ForecastWindow,
  formatter: Formatter,
): string {
  if (evidence.kind === 'seasonal' && evidence.daysFromPeak === null) {
    return `${verdict === 'worth' ? 'A reliable sight' : 'A fair chance'} at this time of year, going by past seasons`;
  }
  return describeEvidence(evidence, formatter);
}

/** Returns the lead card's reason to go, without a full stop. */
export function summarizeWindow(
  window: ForecastWindow,
  formatter: Formatter,
): string {
  // A clear sky is the reason to go only for a sight in the sky.
  const skyText = window.target ? describeSky(window) : null;
  return skyText ?? summarizeEvidence(window, formatter);
}
