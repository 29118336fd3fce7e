import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getHorizontalPosition } from '@earthshine/domain';
import { MINUTE_MS } from '@earthshine/domain/time/durations';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';
import { assertNear, assertTimeNear } from '../../support/domain/assertNear';
import {
  createSite,
  getFirstWindow,
  scorePhenomenon,
} from '../../support/domain/forecastFixtures';
import { LONDON, LOS_ANGELES } from '../../support/positions';

const ANY_TIME = ['dawn', 'day', 'dusk', 'night'];

describe('eclipse', () => {
  const getEclipseWindow = (body, eclipseKind, position, now) =>
    getFirstWindow(
      {
        timeOfDay: ANY_TIME,
        signalModel: { kind: 'eclipse', body, eclipseKind },
        sites: [createSite(position)],
      },
      { now },
    );
  const SALEM = { lat: 44.94, lon: -123.03 };

  it("matches the US Naval Observatory's contacts for Salem in 2017", () => {
    const { start, peakAt, end } = getEclipseWindow(
      'sun',
      'total',
      SALEM,
      '2017-08-20T12:00:00Z',
    );

    assertTimeNear(start, '2017-08-21T16:05:26Z', 1);
    assertTimeNear(peakAt, '2017-08-21T17:18:16Z', 1);
    assertTimeNear(end, '2017-08-21T18:37:49Z', 1);
  });

  it('does not also list a total eclipse as partial', () => {
    assert.equal(
      getEclipseWindow('sun', 'partial', SALEM, '2017-08-20T12:00:00Z'),
      undefined,
    );
  });

  it('is partial outside the path of totality', () => {
    assertNear(
      getEclipseWindow('sun', 'partial', LOS_ANGELES, '2017-08-20T12:00:00Z')
        .evidence.obscurationPct,
      62,
      1,
    );
  });

  it('ends at sunset when the sun sets eclipsed', () => {
    const valencia = { lat: 39.47, lon: -0.38 };

    assertTimeNear(
      getEclipseWindow('sun', 'total', valencia, '2026-08-12T00:00:00Z').end,
      '2026-08-12T18:57Z',
      5,
    );
  });

  it("matches NASA's time for the total lunar eclipse of 2029-06-26", () => {
    assertTimeNear(
      getEclipseWindow('moon', 'total', {}, '2029-06-25T00:00:00Z').peakAt,
      '2029-06-26T03:22Z',
      1,
    );
  });

  it('has no lunar eclipse where the moon is below the horizon', () => {
    assert.equal(
      getEclipseWindow(
        'moon',
        'total',
        { lat: 35, lon: 139 },
        '2029-06-25T00:00:00Z',
      ),
      undefined,
    );
  });

  it('omits a penumbral eclipse too shallow to notice', () => {
    assert.equal(
      getEclipseWindow(
        'moon',
        'penumbral',
        { lat: -20, lon: 120 },
        '2027-07-18T00:00:00Z',
      ),
      undefined,
    );
  });
});

describe('alignment', () => {
  const createAlignment = (fields) => ({
    timeOfDay: ['day'],
    signalModel: {
      kind: 'alignment',
      body: 'sun',
      altitudeRangeDeg: [5, 60],
      azimuthRangeDeg: [181, 181.5],
      ...fields,
    },
    sites: [createSite(LONDON)],
  });

  it('keeps the exact times of an alignment of two minutes', () => {
    const { start, end } = getFirstWindow(createAlignment());

    assertNear(
      getHorizontalPosition('sun', LONDON, Date.parse(start)).azimuthDeg,
      181,
      0.06,
    );
    assertNear(
      getHorizontalPosition('sun', LONDON, Date.parse(end)).azimuthDeg,
      181.5,
      0.06,
    );
  });

  it('finds the same start whenever the forecast begins', () => {
    const expectedStart = getFirstWindow(createAlignment()).start;
    checkProperty(
      fc.property(fc.integer({ min: 0, max: 700 }), (minute) => {
        const now = Date.parse('2027-01-08T00:00:00Z') + minute * MINUTE_MS;
        assert.equal(
          getFirstWindow(createAlignment(), { now }).start,
          expectedStart,
        );
      }),
      50,
    );
  });

  it('points away from the body for a sight opposite it', () => {
    assert.deepEqual(
      getFirstWindow(createAlignment({ isOppositeBody: true })).target,
      { azimuthDeg: 1, altitudeDeg: null },
    );
  });

  it('has no moonbow window at new moon', () => {
    const moonbow = createAlignment({
      body: 'moon',
      azimuthRangeDeg: undefined,
      minMoonIlluminationPct: 90,
    });

    assert.equal(
      getFirstWindow({ ...moonbow, timeOfDay: ANY_TIME }),
      undefined,
    );
  });
});

describe('tide', () => {
  const extremes = [
    ['2027-01-08T00:30Z', 'low', 0.2],
    ['2027-01-08T06:40Z', 'high', 13.1],
    ['2027-01-08T12:50Z', 'low', 0.4],
    ['2027-01-08T17:10Z', 'high', 13.4],
    ['2027-01-09T03:00Z', 'high', 13.5],
    ['2027-01-09T12:00Z', 'high', 12.9],
  ].map(([time, kind, heightM]) => ({ time: Date.parse(time), kind, heightM }));
  const listTideWindows = (tideKind, thresholdM, now) =>
    scorePhenomenon(
      {
        signalModel: { kind: 'tide', tideKind },
        sites: [
          createSite({
            tide: { stationId: 'station', thresholdM, offsetMinutes: 20 },
          }),
        ],
      },
      {
        now,
        siteData: {
          predictTides: () => ({ stationName: 'Station', extremes }),
        },
      },
    ).windows;

  it("spans 1 h on either side of the tide plus the site's offset", () => {
    const [{ start, end }] = listTideWindows('high', 13);

    assert.deepEqual(
      [start, end],
      ['2027-01-08T06:00:00.000Z', '2027-01-08T08:00:00.000Z'],
    );
  });

  it('gives one window to each daylight tide above the threshold', () => {
    assert.deepEqual(
      listTideWindows('high', 13).map(({ id }) => id),
      ['fixture:site:2027-01-08:0', 'fixture:site:2027-01-08:1'],
    );
  });

  it("keeps a tide's index after the earlier tide has passed", () => {
    assert.equal(
      listTideWindows('high', 13, '2027-01-08T12:00:00Z')[0].id,
      'fixture:site:2027-01-08:1',
    );
  });

  it('qualifies a low tide at or below the threshold', () => {
    assert.deepEqual(
      [0.4, 0.3].map((thresholdM) => listTideWindows('low', thresholdM).length),
      [1, 0],
    );
  });
});
