import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { createGuest, signIn } from '../../support/server/accountActions';
import { putPlace } from '../../support/server/savedPlaceActions';
import { createServerFixture } from '../../support/server/serverFixture';

const fixture = createServerFixture();
let user;

beforeEach(async () => {
  user = await signIn(fixture);
});

async function listPlaces({ headers } = user) {
  return (await fixture.api.get('/saved-places').set(headers)).body.items;
}

describe('/saved-places', () => {
  it('stores a name and a position', async () => {
    await putPlace(fixture, user).expect(200);

    const [{ userId, name, lat, lon }] = await listPlaces();
    assert.deepEqual(
      [userId, name, lat, lon],
      [user.id, 'Cabin', 69.65, 18.96],
    );
  });

  it('accepts isCurrent without storing it', async () => {
    await putPlace(fixture, user, { isCurrent: true }).expect(200);

    assert.equal((await listPlaces())[0].isCurrent, undefined);
  });

  it('counts the code points of the trimmed name', async () => {
    const name = '🌋'.repeat(60);

    const { body } = await putPlace(fixture, user, { name: ` ${name} ` });

    assert.equal(body.name, name);
  });

  for (const [description, fields] of [
    ['a blank name', { name: '  ' }],
    ['a name of 61 characters', { name: 'x'.repeat(61) }],
    ['a latitude beyond the pole', { lat: 91 }],
  ]) {
    it(`refuses ${description}, and names the field`, async () => {
      const { text } = await putPlace(fixture, user, fields).expect(400);

      assert.ok(text.includes(`${Object.keys(fields)[0]}: `), text);
    });
  }

  it('deletes a place', async () => {
    const { body } = await putPlace(fixture, user).expect(200);

    await fixture.api.delete(`/saved-places/${body.id}`).set(user.headers);

    assert.deepEqual(await listPlaces(), []);
  });

  it("does not list another user's places", async () => {
    await putPlace(fixture, user).expect(200);

    assert.deepEqual(await listPlaces(await signIn(fixture)), []);
  });

  it('refuses a guest', async () => {
    await putPlace(fixture, await createGuest(fixture)).expect(403);
  });
});
