import { TROMSO } from '../positions';
import { createGuest } from './accountActions';

export const PUSH_TOKEN = 'test-phone';

export function putPrefs({ api }, user, changes) {
  return api.put('/prefs').set(user.headers).send(changes);
}

export async function enableAlerts(fixture, user, phenomenonIds, prefs = {}) {
  await putPrefs(fixture, user, {
    enabled: true,
    pushToken: PUSH_TOKEN,
    ...prefs,
  }).expect(200);
  for (const phenomenonId of phenomenonIds) {
    await fixture.api
      .put(`/follows/${phenomenonId}`)
      .set(user.headers)
      .expect(204);
  }
}

/** Returns a guest who has alerts on and follows `phenomenonIds`. */
export async function createFollower(
  fixture,
  phenomenonIds = ['aurora-borealis'],
  prefs = {},
) {
  const user = await createGuest(fixture);
  await enableAlerts(fixture, user, phenomenonIds, prefs);
  return user;
}

/** By default the phone is in Tromsø and has nothing to report. */
export function postSync({ api }, user, fields = {}) {
  return api
    .post('/alerts/sync')
    .set(user.headers)
    .send({
      pushToken: PUSH_TOKEN,
      ...TROMSO,
      timeZone: 'Europe/Oslo',
      scheduledIds: [],
      cancelledIds: [],
      ...fields,
    });
}

export async function fetchOffers(fixture, user, fields = {}) {
  return (await postSync(fixture, user, fields).expect(200)).body.items;
}

/** Confirms every cancellation, then schedules every offer. Resolves to the scheduled offers. */
export async function scheduleOffers(fixture, user, fields = {}) {
  const cancelledIds = (await fetchOffers(fixture, user, fields))
    .filter(({ isRevoked }) => isRevoked)
    .map(({ id }) => id);
  const offers = await fetchOffers(fixture, user, { ...fields, cancelledIds });
  await fetchOffers(fixture, user, {
    ...fields,
    scheduledIds: offers.map(({ id }) => id),
  });
  return offers;
}

export async function fetchInbox({ api }, user) {
  return (await api.get('/alerts').set(user.headers).expect(200)).body.items;
}

export async function addAlertRecords(fixture, user) {
  await enableAlerts(fixture, user, ['aurora-borealis'], {
    minVerdict: 'unlikely',
  });
  await fetchOffers(fixture, user);
}
