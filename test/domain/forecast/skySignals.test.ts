import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';
import { assertNear, assertTimeNear } from '../../support/domain/assertNear';
import {
  createSite,
  getFirstWindow,
  scorePhenomenon,
} from '../../support/domain/forecastFixtures';
import { LONDON, LOS_ANGELES } from '../../support/positions';

const NO_MOON = { illuminationPct: 0, altitudeDeg: -10 };
const DARK_SIGHT = { timeOfDay: ['night'], requiresDark: true };

describe('aurora', () => {
  const getAuroraWindow = (geomagneticLatitude, kpIndex, minKp) =>
    getFirstWindow(
      { ...DARK_SIGHT, signalModel: { kind: 'aurora', minKp } },
      {
        kpIndex,
        siteData: { getGeomagneticLatitude: () => geomagneticLatitude },
      },
    );

  it('scores Kp over the required Kp', () => {
    assert.equal(getAuroraWindow(58, 3).score, 75);
  });

  it('requires Kp 3 even under the oval', () => {
    assert.equal(getAuroraWindow(67, 1.5).score, 50);
  });

  // At 54° the oval is overhead at Kp 6.
  for (const [kpIndex, expected] of [
    [5, []],
    [4.5, ['faint', 'lowHorizon']],
    [3.5, ['cameraOnly', 'lowHorizon']],
    [1.9, undefined],
  ]) {
    it(`has the caveats [${expected}] at 54° and Kp ${kpIndex}`, () => {
      assert.deepEqual(getAuroraWindow(54, kpIndex)?.caveats, expected);
    });
  }

  it('points south in the southern hemisphere', () => {
    assert.equal(getAuroraWindow(-54, 5).target.azimuthDeg, 180);
  });

  it('has no storm window below minKp', () => {
    assert.equal(getAuroraWindow(60, 7.7, 8), undefined);
  });

  it('is never both worth and camera-only', () => {
    checkProperty(
      fc.property(
        fc.double({ min: 35, max: 70, noNaN: true }),
        fc.integer({ min: 0, max: 27 }),
        (latitude, kpThirds) => {
          const window = getAuroraWindow(latitude, kpThirds / 3);
          assert.ok(
            !(
              window?.verdict === 'worth' &&
              window.caveats.includes('cameraOnly')
            ),
          );
        },
      ),
    );
  });
});

describe('skyObject', () => {
  const createSkyEntry = (skyObjectId, event, position) => ({
    timeOfDay: ['dusk', 'night', 'dawn'],
    skyObjectId,
    signalModel: { kind: 'skyObject', event },
    sites: [createSite(position)],
  });
  const createCore = (position) =>
    createSkyEntry(
      'milky-way-core',
      { kind: 'fixedObject', requiredLimitingMagnitude: 4.9 },
      position,
    );
  const MAY = { now: '2027-05-05T20:00:00Z' };

  it('is 0 while the Milky Way core is below the horizon of Los Angeles', () => {
    const { getSignalAt } = scorePhenomenon(createCore(LOS_ANGELES), MAY);

    assert.deepEqual(
      ['2027-05-05T21:30-07:00', '2027-05-06T03:00-07:00'].map(getSignalAt),
      [0, 1],
    );
  });

  it('is lowHorizon where the object peaks below 15°', () => {
    assert.ok(
      getFirstWindow(createCore(LONDON), MAY).caveats.includes('lowHorizon'),
    );
  });

  it("has no window below the site's minElevationDeg", () => {
    assert.equal(
      getFirstWindow(createCore({ ...LOS_ANGELES, minElevationDeg: 30 }), MAY),
      undefined,
    );
  });

  it('is camera-only where the sky is brighter than the object', () => {
    const window = getFirstWindow(createCore(LOS_ANGELES), {
      ...MAY,
      siteData: { getSkyBrightness: () => 19 },
    });

    assert.deepEqual(window.caveats, ['cameraOnly']);
  });

  it("ends Venus's morning window at sunrise", () => {
    const window = getFirstWindow(
      createSkyEntry('venus', { kind: 'planet' }, LONDON),
    );

    assertTimeNear(window.end, '2027-01-08T08:04Z', 15);
  });

  it("computes Jupiter's opposition of 2027-02-11", () => {
    const window = getFirstWindow(
      createSkyEntry('jupiter', { kind: 'opposition' }, LONDON),
      { now: '2027-02-09T12:00:00Z' },
    );

    assertTimeNear(window.evidence.eventTime, '2027-02-11T00:30Z', 60);
  });

  it('has no opposition window a month early', () => {
    assert.equal(
      getFirstWindow(createSkyEntry('jupiter', { kind: 'opposition' }, LONDON)),
      undefined,
    );
  });

  it("computes Venus's morning elongation of 2027-01-03", () => {
    const window = getFirstWindow(
      createSkyEntry(
        'venus',
        { kind: 'greatestElongation', visibility: 'morning' },
        LOS_ANGELES,
      ),
    );

    assertTimeNear(window.evidence.eventTime, '2027-01-03T12:00Z', 12 * 60);
  });

  it('computes the 0.1° conjunction of Jupiter and Saturn of 2020-12-21', () => {
    const entry = createSkyEntry(
      'jupiter',
      { kind: 'conjunction', companionId: 'saturn', maxSeparationDeg: 2 },
      {},
    );

    assertNear(
      getFirstWindow(entry, { now: '2020-12-21T12:00:00Z' }).evidence
        .separationDeg,
      0.1,
      0.01,
    );
  });

  it('limits a moon phase to its range', () => {
    const entry = createSkyEntry(
      'moon',
      { kind: 'moonPhase', phaseRangeDeg: [175, 185] },
      {},
    );
    const { windows } = scorePhenomenon(entry, { now: '2027-02-19T12:00:00Z' });

    assert.deepEqual(
      windows.map(({ id }) => id),
      ['fixture:site:2027-02-20'],
    );
  });
});

describe('meteorShower', () => {
  const createPerseids = (lat) => ({
    ...DARK_SIGHT,
    skyObjectId: 'perseid-radiant',
    sites: [createSite({ lat })],
    signalModel: {
      kind: 'meteorShower',
      startSolarLongitudeDeg: 114,
      peakSolarLongitudeDeg: 140,
      endSolarLongitudeDeg: 151,
      zhr: 100,
      slopeRise: 0.2,
      slopeFall: 0.2,
      populationIndex: 2.2,
    },
  });
  const getRate = (now, skyBrightness = 21.8) =>
    getFirstWindow(createPerseids(40), {
      now,
      moon: NO_MOON,
      siteData: { getSkyBrightness: () => skyBrightness },
    }).evidence.meteorsPerHour;

  it('shows most of the ZHR on the peak night in a dark sky', () => {
    assertNear(getRate('2027-08-12T12:00:00Z'), 80, 10);
  });

  it('falls tenfold five days before the peak', () => {
    assertNear(getRate('2027-08-07T12:00:00Z'), 8, 2);
  });

  it('falls sevenfold in a city sky', () => {
    assertNear(getRate('2027-08-12T12:00:00Z', 18), 11, 2);
  });

  it('has no window where the radiant never rises', () => {
    assert.equal(
      getFirstWindow(createPerseids(-45), { now: '2027-08-12T12:00:00Z' }),
      undefined,
    );
  });
});
