import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { MAX_ENTRY_COUNT } from '@earthshine/domain/journal/journalApi';
import { MAX_PLACE_COUNT } from '@earthshine/domain/places/savedPlaceApi';
import { MAX_TOMBSTONE_COUNT } from '../../../server/src/sync/syncedResource';
import { fillAccount } from '../../support/fillAccount';
import { signIn } from '../../support/server/accountActions';
import { addEntry, putEntry } from '../../support/server/journalActions';
import { putPlace } from '../../support/server/savedPlaceActions';
import { createServerFixture } from '../../support/server/serverFixture';

const LATER = '2027-01-08T17:00:00.000Z';

const fixture = createServerFixture();
let user;

beforeEach(async () => {
  user = await signIn(fixture);
});

function runQuery(sql, values) {
  return fixture.server.dependencies.pool.query(sql, values);
}

async function countPlaceRows() {
  const sql = 'SELECT count(*)::integer FROM saved_places WHERE user_id = $1';
  return (await runQuery(sql, [user.id])).rows[0].count;
}

describe('an account at its limit of places', () => {
  let place;

  beforeEach(async () => {
    place = (await putPlace(fixture, user)).body;
    await fillAccount(runQuery, 'saved_places', user.id, MAX_PLACE_COUNT - 1);
    await putPlace(fixture, user).expect(200);
  });

  it('refuses a new place', async () => {
    const { body } = await putPlace(fixture, user).expect(409);

    assert.equal(body.error.code, 'place_limit');
    assert.equal(await countPlaceRows(), MAX_PLACE_COUNT);
  });

  it('accepts an edit', async () => {
    await putPlace(fixture, user, { ...place, updatedAt: LATER }).expect(200);
  });

  it('accepts a new place after a deletion', async () => {
    await fixture.api
      .delete(`/saved-places/${place.id}`)
      .set(user.headers)
      .expect(200);

    await putPlace(fixture, user).expect(200);
  });

  it('refuses to turn a tombstone into a place', async () => {
    const { body } = await putPlace(fixture, user, { deleted: true }).expect(
      200,
    );

    await putPlace(fixture, user, { id: body.id, updatedAt: LATER }).expect(
      409,
    );
  });
});

describe('an account at its limit of journal entries', () => {
  it('refuses a new entry', async () => {
    await addEntry(fixture, user);
    await fillAccount(runQuery, 'journal_entries', user.id, MAX_ENTRY_COUNT);

    const { body } = await putEntry(fixture, user).expect(409);

    assert.equal(body.error.code, 'journal_limit');
  });
});

describe('an account at its limit of tombstones', () => {
  it('does not grow when an unknown id is deleted', async () => {
    await putPlace(fixture, user, { deleted: true });
    await fillAccount(runQuery, 'saved_places', user.id, MAX_TOMBSTONE_COUNT);

    await putPlace(fixture, user, { deleted: true }).expect(200);

    assert.equal(await countPlaceRows(), MAX_TOMBSTONE_COUNT);
  });
});
