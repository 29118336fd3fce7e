import assert from 'node:assert/strict';
import { it } from 'node:test';
import { simulateAlerts } from '../../../dev/alerts/simulation/simulateAlerts';
import { countViolations } from '../../../dev/alerts/simulation/violations';

it('breaks no rule with two servers, concurrent syncs, lost responses and changing weather', async () => {
  const outcomes = await simulateAlerts({
    userCount: 5,
    followCount: 10,
    startDate: '2027-07-26',
    dayCount: 10,
  });

  assert.ok(outcomes.some(({ displayedAlerts }) => displayedAlerts.length > 3));
  assert.deepEqual(countViolations(outcomes), {
    'over a cap': 0,
    duplicated: 0,
    'in quiet hours': 0,
    'not matching the inbox': 0,
  });
});
