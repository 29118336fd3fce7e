import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getHorizontalPosition } from '@earthshine/domain';

// Refracted positions from JPL Horizons (Mars, the moon) and the U.S. Naval Observatory (the stars).
for (const [skyObjectId, lat, lon, isoTime, azimuthDeg, altitudeDeg] of [
  ['mars', 29, -81, '2027-02-24T00:00Z', 80.39, 16.15],
  ['moon', 78.223, 15.647, '2026-01-10T06:00Z', 202.1, 1.53],
  ['aldebaran', -35, -123.052, '2026-03-20T06:00Z', 291.87, 2.27],
  ['alphard', -35, -123.052, '2026-03-20T06:00Z', 354.39, 63.68],
]) {
  it(`places ${skyObjectId} within 0.05° of its published position`, () => {
    const position = getHorizontalPosition(
      skyObjectId,
      { lat, lon },
      Date.parse(isoTime),
    );

    assert.ok(Math.abs(position.azimuthDeg - azimuthDeg) < 0.05);
    assert.ok(Math.abs(position.altitudeDeg - altitudeDeg) < 0.05);
  });
}

it('names an unknown skyObjectId in its error', () => {
  assert.throws(
    () => getHorizontalPosition('vulcan', { lat: 0, lon: 0 }, 0),
    /Unknown skyObjectId "vulcan"/,
  );
});
