import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import {
  createGuest,
  REPORTS_PATH,
  sendReport,
  signIn,
} from '../../support/server/accountActions';
import { createServerFixture } from '../../support/server/serverFixture';

const fixture = createServerFixture();

beforeEach(() =>
  fixture.server.dependencies.pool.query('DELETE FROM sighting_reports'),
);

async function fetchForecast() {
  const response = await fixture.api.get(
    '/forecast/mosquito-bay-bioluminescence?lat=18.1&lon=-65.45',
  );
  return response.body;
}

async function fetchCounts() {
  const { seenCount, notSeenCount } = (await fetchForecast()).item.window
    .evidence;
  return { seenCount, notSeenCount };
}

async function fetchOwnAnswer({ headers }) {
  const response = await fixture.api
    .get(`${REPORTS_PATH}/own?siteId=mosquito-bay`)
    .set(headers);
  return response.body.isSeen;
}

it('counts the reports of all users in the forecast', async () => {
  await sendReport(fixture, await signIn(fixture), true);
  await sendReport(fixture, await signIn(fixture), false);

  assert.deepEqual(await fetchCounts(), { seenCount: 1, notSeenCount: 1 });
});

it('keeps the reporter out of the forecast', async () => {
  const user = await signIn(fixture);
  await sendReport(fixture, user, true).expect(200);

  assert.doesNotMatch(
    JSON.stringify(await fetchForecast()),
    new RegExp(`${user.id}|${user.email}`),
  );
});

it("replaces a user's report of the same day", async () => {
  const user = await signIn(fixture);
  await sendReport(fixture, user, true);
  await sendReport(fixture, user, false);

  assert.equal(await fetchOwnAnswer(user), false);
});

it('has no own report on the next day', async () => {
  const user = await signIn(fixture);
  await sendReport(fixture, user, true).expect(200);
  fixture.setConditions({ now: '2027-01-09T16:00:00Z' });

  assert.equal(await fetchOwnAnswer(user), null);
});

it('stops counting the reports of a deleted account', async () => {
  const user = await signIn(fixture);
  await sendReport(fixture, user, true).expect(200);

  await fixture.api.delete('/account').set(user.headers);

  assert.deepEqual(await fetchCounts(), { seenCount: 0, notSeenCount: 0 });
});

it('refuses a report from a guest', async () => {
  const response = await sendReport(fixture, await createGuest(fixture), true);

  assert.equal(response.status, 403);
});

it('refuses a site of another phenomenon', async () => {
  const { headers } = await signIn(fixture);

  const response = await fixture.api
    .post(REPORTS_PATH)
    .set(headers)
    .send({ siteId: 'elsewhere', isSeen: true })
    .expect(400);

  assert.match(response.body.error.message, /^siteId: /);
});
