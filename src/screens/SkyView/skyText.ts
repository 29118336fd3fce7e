import type { HorizontalPosition } from '@earthshine/domain/astronomy/observerFrame';
import { getAngleDeg } from '@earthshine/domain/astronomy/vector';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { getCompassPoint } from '@earthshine/domain/geo/compassPoints';
import type { LocalSky } from '@earthshine/domain/sky/LocalSky';
import type {
  HorizonCrossing,
  TargetStatus,
} from '@earthshine/domain/sky/riseAndSet';
import {
  getSkyTarget,
  type SkyTarget,
} from '@earthshine/domain/sky/skyTargets';

const SUN = getSkyTarget('sun');
const SUN_WARNING = 'Never look straight at the sun.';
const SUN_WARNING_RADIUS_DEG = 20;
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

/** `target` must be above the horizon. */
function listDaylightWarnings(target: SkyTarget, sky: LocalSky): string[] {
  if (target === SUN) {
    return [SUN_WARNING];
  }
  if (sky.getPosition(SUN).altitudeDeg < 0) {
    return [];
  }
  const warnings = target.id === 'moon' ? [] : ['Daylight hides it.'];
  const separationDeg = getAngleDeg(
    sky.getDirection(target),
    sky.getDirection(SUN),
  );
  return separationDeg < SUN_WARNING_RADIUS_DEG
    ? [...warnings, SUN_WARNING]
    : warnings;
}

export function describeGuidance(
  status: TargetStatus,
  sky: LocalSky,
  formatter: Formatter,
): string {
  const { target, position, isAboveHorizon, nextRise } = status;
  if (!isAboveHorizon) {
    return nextRise
      ? `${target.name} rises ${formatCrossing(nextRise, formatter)}.`
      : `${target.name} ${describeNoCrossing(status)}.`;
  }
  const altitudeDeg = Math.max(0, Math.round(position.altitudeDeg));
  return [
    `${target.name} is in the ${getCompassPoint(position.azimuthDeg).name}, ${altitudeDeg}° up.`,
    ...listDaylightWarnings(target, sky),
  ].join(' ');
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
