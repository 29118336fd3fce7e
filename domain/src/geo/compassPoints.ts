import { normalizeDegrees } from './angles';

export interface CompassPoint {
  abbreviation: string;
  name: string;
}

export const COMPASS_POINTS: CompassPoint[] = [
  { abbreviation: 'N', name: 'north' },
  { abbreviation: 'NE', name: 'northeast' },
  { abbreviation: 'E', name: 'east' },
  { abbreviation: 'SE', name: 'southeast' },
  { abbreviation: 'S', name: 'south' },
  { abbreviation: 'SW', name: 'southwest' },
  { abbreviation: 'W', name: 'west' },
  { abbreviation: 'NW', name: 'northwest' },
];

export function getCompassPoint(azimuthDeg: number): CompassPoint {
  return COMPASS_POINTS[
    Math.round(normalizeDegrees(azimuthDeg) / 45) % COMPASS_POINTS.length
  ];
}
