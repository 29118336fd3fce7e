import { Body } from 'astronomy-engine';
import { FIXED_SKY_OBJECTS, type FixedSkyObject } from './fixedSkyObjects';

export interface SolarSystemObject {
  id: string;
  name: string;
  kind: 'solarSystem';
  body: Body;
}

export type SkyObject = SolarSystemObject | FixedSkyObject;

export const SOLAR_SYSTEM_OBJECTS: SolarSystemObject[] = [
  Body.Sun,
  Body.Moon,
  Body.Mercury,
  Body.Venus,
  Body.Mars,
  Body.Jupiter,
  Body.Saturn,
  Body.Uranus,
  Body.Neptune,
].map((body) => ({
  id: body.toLowerCase(),
  name: body,
  kind: 'solarSystem',
  body,
}));

const SKY_OBJECTS_BY_ID = new Map<string, SkyObject>(
  [...SOLAR_SYSTEM_OBJECTS, ...FIXED_SKY_OBJECTS].map((skyObject) => [
    skyObject.id,
    skyObject,
  ]),
);

export function getSkyObject(skyObjectId: string): SkyObject {
  const skyObject = SKY_OBJECTS_BY_ID.get(skyObjectId);
  if (!skyObject) {
    throw new Error(`Unknown skyObjectId "${skyObjectId}"`);
  }
  return skyObject;
}

export function getBody(skyObjectId: string): Body {
  const skyObject = getSkyObject(skyObjectId);
  if (skyObject.kind !== 'solarSystem') {
    throw new Error(`skyObjectId "${skyObjectId}" is not a solar system body`);
  }
  return skyObject.body;
}
