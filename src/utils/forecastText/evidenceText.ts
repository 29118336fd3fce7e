import type { SkyClass } from '@earthshine/domain/astronomy/skyBrightness';
import type { SignalEvidence } from '@earthshine/domain/forecast/signalEvidence';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { formatCount } from '../formatCount';

type EvidenceOf<Kind> = Extract<SignalEvidence, { kind: Kind }>;

const SKY_CLASS_LABELS: Record<SkyClass, string> = {
  city: 'Bright city sky',
  suburban: 'Suburban sky',
  rural: 'Rural sky',
  dark: 'Truly dark sky',
};

const WEATHER_MATCH_LABELS: Record<
  EvidenceOf<'weatherCondition'>['match'],
  string
> = {
  met: 'The weather it needs is forecast',
  marginal: 'The weather is only marginal for it',
  unknown: "Needs particular weather, which we can't forecast here",
};

function describeSeasonal({ daysFromPeak }: EvidenceOf<'seasonal'>): string {
  if (daysFromPeak === null) {
    return 'Usual chance in season, not a live report';
  }
  if (daysFromPeak === 0) {
    return 'At its usual peak, which varies by year';
  }
  return `${formatCount(Math.abs(daysFromPeak), 'day')} ${daysFromPeak < 0 ? 'before' : 'after'} its usual peak`;
}

function describeEclipse(
  { centralPhase, obscurationPct, eventTime }: EvidenceOf<'eclipse'>,
  formatter: Formatter,
): string {
  if (centralPhase) {
    return `Deepest phase ${formatter.formatTimeRange(centralPhase.start, centralPhase.end)}`;
  }
  if (obscurationPct === null) {
    return 'The deepest part is below the horizon';
  }
  return `${obscurationPct > 0 ? `${obscurationPct}% covered` : 'Deepest'} at ${formatter.formatTime(eventTime)}`;
}

function describeReports({
  seenCount,
  notSeenCount,
}: EvidenceOf<'sightingReports'>): string {
  return seenCount + notSeenCount === 0
    ? 'No recent reports'
    : `This week ${seenCount} saw it and ${notSeenCount} didn't`;
}

/** Returns the phrase, without a full stop, that explains a signal value. */
export function describeEvidence(
  evidence: SignalEvidence,
  formatter: Formatter,
): string {
  switch (evidence.kind) {
    case 'seasonal':
      return describeSeasonal(evidence);
    case 'faintObject':
      return SKY_CLASS_LABELS[evidence.skyClass];
    case 'planet':
      return `Magnitude ${evidence.magnitude.toFixed(1).replace('-', '−')}, an ordinary night for it`;
    case 'opposition':
      return `Closest and brightest around ${formatter.formatDate(evidence.eventTime)}`;
    case 'greatestElongation':
      return `Farthest from the sun's glare on ${formatter.formatDate(evidence.eventTime)}`;
    case 'conjunction':
      return `${evidence.separationDeg.toFixed(1)}° apart`;
    case 'moonPhase':
      return `The moon is ${evidence.illuminationPct}% lit`;
    case 'meteorShower':
      return `About ${formatCount(evidence.meteorsPerHour, 'meteor')} an hour if clear and moonless`;
    case 'aurora':
      return `Kp ${evidence.kpIndex.toFixed(1)}, needs ${evidence.requiredKp > 9 ? 'over 9' : evidence.requiredKp.toFixed(1)} for a full display`;
    case 'eclipse':
      return describeEclipse(evidence, formatter);
    case 'alignment':
      return `The ${evidence.body} is in the right position`;
    case 'tide':
      return `${formatter.formatHeight(evidence.heightM)} ${evidence.tideKind} tide at ${evidence.stationName}, ${formatter.formatTime(evidence.eventTime)}`;
    case 'lunarCycle':
      return `Timed by the ${evidence.phase} moon of ${formatter.formatDate(evidence.eventTime)}`;
    case 'weatherCondition':
      return WEATHER_MATCH_LABELS[evidence.match];
    case 'sightingReports':
      return describeReports(evidence);
  }
}
