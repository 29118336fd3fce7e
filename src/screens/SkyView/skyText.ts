import type { HorizontalPosition } from '@earthshine/domain/astronomy/observerFrame';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { getCompassPoint } from '@earthshine/domain/geo/compassPoints';
import type {
  HorizonCrossing,
  TargetStatus,
} from '@earthshine/domain/sky/riseAndSet';
import type { SkyTarget } from '@earthshine/domain/sky/skyTargets';

const SUN_WARNING = 'Never look straight at the sun.';
const DESCRIPTION_BY_BODY_ID: Partial<Record<string, string>> = {
  sun: 'Our star',
  moon: "Earth's moon",
  uranus: 'Planet · needs binoculars',
  neptune: 'Planet · needs a telescope',
};

/** Returns "East 98° · 16° up". */
export function formatPosition({
  azimuthDeg,
  altitudeDeg,
}: HorizontalPosition): string {
  const { name } = getCompassPoint(azimuthDeg);
  const heading = `${name[0].toUpperCase()}${name.slice(1)} ${Math.round(azimuthDeg) % 360}°`;
  const roundedAltitudeDeg = Math.round(altitudeDeg);
  return `${heading} · ${Math.abs(roundedAltitudeDeg)}° ${roundedAltitudeDeg < 0 ? 'down' : 'up'}`;
}

/** Returns "tomorrow at 04:12 in the east". */
export function formatCrossing(
  { time, azimuthDeg }: HorizonCrossing,
  formatter: Formatter,
): string {
  const day =
    ['', 'tomorrow '][formatter.countDaysFromToday(time)] ??
    `on ${formatter.formatDate(time)} `;
  return `${day}at ${formatter.formatTime(time)} in the ${getCompassPoint(azimuthDeg).name}`;
}

/** Describes a target that does not cross the horizon: "never rises here". */
export function describeNoCrossing({
  target,
  isAboveHorizon,
}: TargetStatus): string {
  const verb = isAboveHorizon ? 'set' : 'rise';
  return target.kind === 'solarSystem'
    ? `doesn't ${verb} here in the next two days`
    : `never ${verb}s here`;
}

export function describeGuidance(
  status: TargetStatus,
  formatter: Formatter,
): string {
  const { target, position, isAboveHorizon, nextRise } = status;
  if (!isAboveHorizon) {
    return nextRise
      ? `${target.name} rises ${formatCrossing(nextRise, formatter)}.`
      : `${target.name} ${describeNoCrossing(status)}.`;
  }
  const altitudeDeg = Math.max(0, Math.round(position.altitudeDeg));
  const sentence = `${target.name} is in the ${getCompassPoint(position.azimuthDeg).name}, ${altitudeDeg}° up.`;
  return target.id === 'sun' ? `${sentence} ${SUN_WARNING}` : sentence;
}

export function describeKind(target: SkyTarget): string {
  switch (target.kind) {
    case 'solarSystem':
      return DESCRIPTION_BY_BODY_ID[target.id] ?? 'Planet';
    case 'star':
      return `Star · magnitude ${target.magnitude!.toFixed(2).replace('-', '−')}`;
    case 'constellation':
      return target.englishName === target.name
        ? 'Constellation'
        : `Constellation · ${target.englishName}`;
    case 'deepSky':
      return 'Deep-sky sight';
    case 'radiant':
      return 'Where the meteors seem to come from';
  }
}
