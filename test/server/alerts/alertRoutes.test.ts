import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { strFromU8 } from 'fflate';
import {
  createEmail,
  createGuest,
  fetchExport,
  signIn,
} from '../../support/server/accountActions';
import {
  createFollower,
  enableAlerts,
  fetchInbox,
  fetchOffers,
  postSync,
  PUSH_TOKEN,
  putPrefs,
  scheduleOffers,
} from '../../support/server/alertActions';
import { createServerFixture } from '../../support/server/serverFixture';

const EVENING = '2027-01-08T18:00:00Z';
/** In the path of the total solar eclipse of 2027-08-02. */
const LUXOR = { lat: 25.7, lon: 32.6, timeZone: 'Africa/Cairo' };

const fixture = createServerFixture();
beforeEach(() =>
  fixture.setConditions({
    now: '2027-01-08T09:00:00Z',
    cloudCoverPct: 0,
    kpIndex: 3,
  }),
);

async function fetchBody(user, path) {
  return (await fixture.api.get(path).set(user.headers).expect(200)).body;
}

async function fetchFollowedIds(user) {
  return (await fetchBody(user, '/follows')).items.map(
    ({ phenomenonId }) => phenomenonId,
  );
}

describe('input', () => {
  for (const [field, value] of [
    ['quietStart', '24:00'],
    ['quietEnd', '7am'],
    ['radiusKm', 49],
    ['kinds', ['daily']],
    ['minVerdict', 'great'],
    ['pushToken', 'a\u0000'],
  ]) {
    it(`names an invalid ${field}, and changes no preference`, async () => {
      const user = await createGuest(fixture);
      const expected = await fetchBody(user, '/prefs');

      const { body } = await putPrefs(fixture, user, {
        enabled: true,
        [field]: value,
      }).expect(400);

      assert.ok(body.error.message.startsWith(field));
      assert.deepEqual(await fetchBody(user, '/prefs'), expected);
    });
  }

  for (const [field, value] of [
    ['timeZone', 'Mars/Olympus'],
    ['lat', 91],
    ['scheduledIds', ['first']],
  ]) {
    it(`names an invalid ${field} in a sync`, async () => {
      const user = await createFollower(fixture);

      const { body } = await postSync(fixture, user, { [field]: value }).expect(
        400,
      );

      assert.ok(body.error.message.startsWith(field));
    });
  }

  it('refuses to follow an unknown phenomenon', async () => {
    const user = await createGuest(fixture);

    await fixture.api.put('/follows/dragons').set(user.headers).expect(404);
  });

  it("ignores another user's alert ids", async () => {
    const [owner, otherUser] = [
      await createFollower(fixture),
      await createFollower(fixture),
    ];
    const [{ id }] = await scheduleOffers(fixture, owner);

    await fetchOffers(fixture, otherUser, { cancelledIds: [id] });
    await fixture.api
      .post(`/alerts/${id}/open`)
      .set(otherUser.headers)
      .expect(204);

    fixture.setConditions({ now: EVENING });
    const [item] = await fetchInbox(fixture, owner);
    assert.deepEqual([item.id, item.opened], [id, false]);
  });
});

describe('POST /alerts/sync', () => {
  it('gives concurrent syncs the same offers', async () => {
    const user = await createFollower(fixture);

    const [first, ...others] = await Promise.all(
      Array.from({ length: 6 }, () => fetchOffers(fixture, user)),
    );

    assert.notDeepEqual(first, []);
    others.forEach((offers) => assert.deepEqual(offers, first));
  });

  it('keeps an offer that the phone never confirmed out of the inbox', async () => {
    const user = await createFollower(fixture);
    await fetchOffers(fixture, user);

    fixture.setConditions({ now: EVENING });

    assert.deepEqual(await fetchInbox(fixture, user), []);
  });

  it('keeps a revoked alert that fired anyway in the inbox', async () => {
    const user = await createFollower(fixture);
    await scheduleOffers(fixture, user);
    fixture.setConditions({ cloudCoverPct: 95 });
    const [offer] = await fetchOffers(fixture, user);

    fixture.setConditions({ now: EVENING });

    assert.equal(offer.isRevoked, true);
    assert.equal((await fetchInbox(fixture, user))[0].sentAt, offer.fireAt);
  });

  it('updates the text of a scheduled alert', async () => {
    const user = await createFollower(fixture);
    const [{ id }] = await scheduleOffers(fixture, user);
    fixture.setConditions({ now: '2027-01-08T10:30:00Z' });

    const [offer] = await fetchOffers(fixture, user, { timeFormat: '12h' });

    assert.equal(offer.id, id);
    assert.match(offer.body, /Forecast as of 11:30\u00a0AM/);
  });

  it('revokes an alert that travel moves into quiet hours', async () => {
    const user = await createFollower(fixture);
    const [{ id }] = await scheduleOffers(fixture, user);

    const [offer] = await fetchOffers(fixture, user, {
      timeZone: 'America/Los_Angeles',
    });

    assert.deepEqual([offer.id, offer.isRevoked], [id, true]);
  });

  it('offers a new alert device nothing that the old one may still display', async () => {
    const user = await createFollower(fixture);
    await scheduleOffers(fixture, user);

    await putPrefs(fixture, user, { pushToken: 'new-phone' });

    assert.deepEqual(
      await fetchOffers(fixture, user, { pushToken: 'new-phone' }),
      [],
    );
  });

  it('opens a season across New Year once', async () => {
    const user = await createFollower(fixture, ['jupiter-lemon-sharks'], {
      kinds: ['seasonOpening'],
      minVerdict: 'unlikely',
    });
    const florida = { lat: 26.9, lon: -80.1, timeZone: 'America/New_York' };
    const offerCounts = [];

    for (const date of ['2026-12-20', '2027-01-10']) {
      fixture.setConditions({ now: `${date}T09:00:00Z` });
      offerCounts.push((await scheduleOffers(fixture, user, florida)).length);
    }

    assert.deepEqual(offerCounts, [1, 0]);
  });

  it('holds routine alerts back for an eclipse beyond the 72 h forecast', async () => {
    fixture.setConditions({ now: '2027-07-26T09:00:00Z' });
    const user = await createFollower(fixture, ['milky-way-core', 'saturn'], {
      minVerdict: 'unlikely',
      quietEnd: '23:00',
    });

    for (const day of [
      '07-26',
      '07-27',
      '07-28',
      '07-29',
      '07-30',
      '07-31',
      '08-01',
      '08-02',
    ]) {
      fixture.setConditions({ now: `2027-${day}T19:00:00Z` });
      await scheduleOffers(fixture, user, LUXOR);
    }

    const inbox = await fetchInbox(fixture, user);
    assert.ok(inbox.some(({ kind }) => kind === 'windowApproaching'));
    assert.ok(
      inbox.some(({ phenomenonId }) => phenomenonId === 'total-solar-eclipse'),
    );
  });
});

describe('sign-in', () => {
  it("counts a guest's alerts against the account's caps", async () => {
    fixture.setConditions({ now: EVENING });
    const guest = await createFollower(fixture);
    const [{ id }] = await scheduleOffers(fixture, guest);

    const account = await signIn(fixture, createEmail(), guest);

    assert.equal((await fetchInbox(fixture, account))[0].id, id);
    assert.deepEqual(await fetchOffers(fixture, account), []);
  });

  it("adds a guest's follows and phone to an account's own settings", async () => {
    const { email, ...account } = await signIn(fixture);
    await enableAlerts(fixture, account, ['jupiter'], {
      radiusKm: 500,
      pushToken: 'old-phone',
    });

    await signIn(fixture, email, await createFollower(fixture));

    const { radiusKm, pushToken } = await fetchBody(account, '/prefs');
    assert.deepEqual([radiusKm, pushToken], [500, PUSH_TOKEN]);
    assert.deepEqual(await fetchFollowedIds(account), [
      'aurora-borealis',
      'jupiter',
    ]);
  });
});

for (const [name, phenomenonId, expected] of [
  ['lists the best verdict of a follow', 'norway-herring-orcas', 'possible'],
  ["counts a planet's opposition toward its best verdict", 'mars', 'worth'],
]) {
  it(name, async () => {
    const user = await createFollower(fixture, [phenomenonId]);

    const { items } = await fetchBody(user, '/follows');

    assert.equal(items[0].bestVerdict, expected);
  });
}

it('exports alerts', async () => {
  const user = await createFollower(fixture);
  const [{ id }] = await scheduleOffers(fixture, user);

  const files = await fetchExport(fixture, user);

  assert.equal(JSON.parse(strFromU8(files['alerts.json']))[0].id, id);
});
