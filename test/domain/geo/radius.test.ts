import assert from 'node:assert/strict';
import { it } from 'node:test';
import { Formatter } from '@earthshine/domain/format/Formatter';
import {
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
  radiusKmSchema,
  roundRadiusKm,
} from '@earthshine/domain/geo/radius';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';

const radiiKm = fc.integer({ min: MIN_RADIUS_KM, max: MAX_RADIUS_KM });
const unitSystems = fc.constantFrom('metric', 'imperial');

it('rounds to a radius that is shown as a multiple of 50', () => {
  checkProperty(
    fc.property(radiiKm, unitSystems, (radiusKm, units) => {
      assert.match(
        new Formatter({ units }).formatDistance(roundRadiusKm(radiusKm, units)),
        /[05]0 (km|mi)$/,
      );
    }),
  );
});

it('rounds to a radius that the API accepts', () => {
  checkProperty(
    fc.property(
      radiiKm,
      unitSystems,
      (radiusKm, units) =>
        radiusKmSchema.safeParse(roundRadiusKm(radiusKm, units)).success,
    ),
  );
});

it('rounds 300 km to 200 mi', () => {
  assert.equal(roundRadiusKm(300, 'imperial'), 322);
});
