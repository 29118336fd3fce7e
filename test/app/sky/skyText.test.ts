import { Formatter } from '@earthshine/domain/format/Formatter';
import { LocalSky } from '@earthshine/domain/sky/LocalSky';
import { getTargetStatus } from '@earthshine/domain/sky/riseAndSet';
import { getSkyTarget } from '@earthshine/domain/sky/skyTargets';
import { describeGuidance } from '../../../src/screens/SkyView/skyText';
import { BRISTOL } from '../../support/positions';

// Venus is at superior conjunction, and the waxing moon has risen.
const AFTERNOON = Date.parse('2027-08-11T17:30Z');
const MIDNIGHT = Date.parse('2027-08-11T23:00Z');

function getGuidance(skyObjectId, now) {
  const sky = new LocalSky(BRISTOL, now);
  const formatter = new Formatter({
    now,
    units: 'metric',
    timeFormat: '24h',
    locale: { getUtcOffsetMinutes: () => 60 },
    timeZoneRules: null,
  });
  const status = getTargetStatus(getSkyTarget(skyObjectId), sky);
  return describeGuidance(status, sky, formatter);
}

it('gives only the direction of a star at night', () => {
  expect(getGuidance('polaris', MIDNIGHT)).toBe(
    'Polaris is in the north, 51° up.',
  );
});

it('says that daylight hides a star', () => {
  expect(getGuidance('polaris', AFTERNOON)).toMatch(/Daylight hides it\.$/);
});

it('does not say that daylight hides the moon', () => {
  expect(getGuidance('moon', AFTERNOON)).toMatch(/° up\.$/);
});

it.each(['sun', 'venus'])(
  'warns about the sun when the arrow to %s leads into it',
  (skyObjectId) => {
    expect(getGuidance(skyObjectId, AFTERNOON)).toMatch(
      /Never look straight at the sun\.$/,
    );
  },
);
