import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { MAX_CHECKPOINT_COUNT } from '../../../server/src/sync/revisionQueries';
import { signIn } from '../../support/server/accountActions';
import { addEntry, fetchJournal } from '../../support/server/journalActions';
import { createServerFixture } from '../../support/server/serverFixture';

const fixture = createServerFixture();
let user;
let checkpoint;

function requestChanges({ headers } = user) {
  return fixture.api
    .get('/journal')
    .query({ since: 1, checkpoint })
    .set(headers);
}

function queryRevisions(sql) {
  return fixture.server.dependencies.pool.query(sql, [user.id]);
}

describe('GET /journal?checkpoint', () => {
  beforeEach(async () => {
    user = await signIn(fixture);
    await addEntry(fixture, user);
    ({ checkpoint } = await fetchJournal(fixture, user));
  });

  it('accepts the checkpoint of an earlier change', async () => {
    const entry = await addEntry(fixture, user);

    const { body } = await requestChanges().expect(200);

    assert.deepEqual(body.items, [entry]);
  });

  it('refuses a checkpoint that the database has lost', async () => {
    await queryRevisions('DELETE FROM sync_revisions WHERE user_id = $1');

    const { body } = await requestChanges().expect(410);

    assert.equal(body.error.code, 'checkpoint_unknown');
  });

  it("refuses another user's checkpoint", async () => {
    await requestChanges(await signIn(fixture)).expect(410);
  });

  it('drops the oldest checkpoint at the limit', async () => {
    await queryRevisions(
      `INSERT INTO sync_revisions SELECT $1, generate_series(2, ${MAX_CHECKPOINT_COUNT})`,
    );

    await addEntry(fixture, user);

    await requestChanges().expect(410);
  });
});
