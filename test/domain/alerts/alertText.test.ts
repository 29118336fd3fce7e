import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createAlertText } from '@earthshine/domain/alerts/alertText';
import { Formatter } from '@earthshine/domain/format/Formatter';
import {
  createSite,
  getFirstWindow,
} from '../../support/domain/forecastFixtures';

function createBody(windowFields, weather = null) {
  const window = {
    ...getFirstWindow({}),
    start: '2027-01-08T09:00Z',
    end: '2027-01-08T13:30Z',
    ...windowFields,
  };
  const item = {
    phenomenon: { name: 'Cranes' },
    site: createSite({ name: 'The Marsh' }),
    distanceKm: 80,
    bearingDeg: 45,
    window,
  };
  const formatter = new Formatter({
    now: Date.parse('2027-01-08T07:00Z'),
    units: 'imperial',
    timeFormat: '12h',
    locale: { getUtcOffsetMinutes: () => 0 },
    timeZoneRules: null,
  });
  return createAlertText(
    'windowApproaching',
    item,
    { weather, kp: null },
    formatter,
  ).body;
}

it("gives the time, the place and the model run in the user's formats", () => {
  assert.equal(
    createBody({}, { issuedAt: Date.parse('2027-01-07T18:00Z') }),
    'Fri 9:00\u00a0AM – 1:30\u00a0PM, The Marsh, 50 mi NE. Worth the trip. Forecast as of Jan 7, 6:00\u00a0PM.',
  );
});

it('names the peak of a long window in the sky', () => {
  const target = { azimuthDeg: 180, altitudeDeg: 40 };

  assert.match(
    createBody({ target, peakAt: '2027-01-08T11:00Z' }),
    /1:30\u00a0PM \(best around 11:00\u00a0AM\), The Marsh/,
  );
});

it('names every caveat', () => {
  assert.match(
    createBody({ caveats: ['faint', 'lowHorizon', 'moonlit'] }),
    /Worth the trip, but faint, low on horizon, moonlit\./,
  );
});

it('says when the weather is an estimate', () => {
  const conditions = { isCloudRelevant: true, weatherSource: 'estimate' };

  assert.match(createBody({ conditions }), /Typical weather, not a forecast/);
});
