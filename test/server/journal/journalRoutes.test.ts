import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';
import { createGuest, signIn } from '../../support/server/accountActions';
import {
  addEntry,
  fetchJournal,
  putEntry,
} from '../../support/server/journalActions';
import { createServerFixture } from '../../support/server/serverFixture';

const EARLIER = '2027-01-08T15:00:00.000Z';
const LATER = '2027-01-08T17:00:00.000Z';

const fixture = createServerFixture();
let user;

beforeEach(async () => {
  user = await signIn(fixture);
});

function deleteEntry({ id }, query = {}, { headers } = user) {
  return fixture.api.delete(`/journal/${id}`).query(query).set(headers);
}

async function listItems(query = {}) {
  return (await fetchJournal(fixture, user, query)).items;
}

describe('PUT /journal/:id', () => {
  it('stores an entry without the optional fields, and adds its catalog name', async () => {
    const fields = {
      id: randomUUID(),
      userId: user.id,
      phenomenonId: 'jupiter',
      customName: null,
      observedAt: EARLIER,
      lat: 69.65,
      lon: 18.96,
      placeName: 'Tromsø',
      notes: 'Four moons',
      rating: 5,
      updatedAt: EARLIER,
      deleted: false,
    };

    await addEntry(fixture, user, { ...fields, syncState: 'pending' });

    const [item] = await listItems();
    assert.deepEqual(item, { ...item, ...fields });
    assert.equal(item.phenomenon.name, 'Jupiter');
  });

  it('replaces an entry with a later version', async () => {
    const entry = await addEntry(fixture, user);
    const edit = { ...entry, notes: 'Edited', updatedAt: LATER };

    await addEntry(fixture, user, edit);

    assert.deepEqual(await listItems(), [edit]);
  });

  it('answers an earlier version with the stored one', async () => {
    const entry = await addEntry(fixture, user);
    const edit = { ...entry, notes: 'Stale', updatedAt: EARLIER };

    assert.deepEqual(await addEntry(fixture, user, edit), entry);
  });

  it('restores a deleted entry with a later version', async () => {
    const entry = await addEntry(fixture, user);
    await deleteEntry(entry).expect(200);

    await addEntry(fixture, user, { ...entry, updatedAt: LATER });

    assert.deepEqual(await listItems(), [{ ...entry, updatedAt: LATER }]);
  });

  for (const [name, notes] of Object.entries({
    'right-to-left text, quotes and markup': ` שלום مرحبا "it's" <b>&amp;</b> \\u0000\n`,
    '5,000 emoji': '🌌'.repeat(5000),
  })) {
    it(`keeps ${name} unchanged`, async () => {
      await addEntry(fixture, user, { notes });

      assert.equal((await listItems())[0].notes, notes);
    });
  }

  it('either keeps or refuses any sequence of UTF-16 code units', async () => {
    const unit = fc.constantFrom(
      '\0',
      '\ud83c',
      '\udf0c',
      '\\',
      '"',
      'a',
      '\u202e',
    );
    const property = fc.asyncProperty(
      fc.string({ unit, maxLength: 4 }),
      async (notes) => {
        const { ok, body } = await putEntry(fixture, user, { notes });
        assert.equal(
          ok ? body.notes : body.error.code,
          ok ? notes : 'invalid_parameter',
        );
      },
    );
    await checkProperty(property, 60);
  });

  for (const [name, fault, value] of [
    ['notes', 'over 5,000 characters', 'a'.repeat(5001)],
    ['notes', 'with a NUL character', 'a\0b'],
    ['rating', 'above 5', 6],
    ['lat', 'above 90', 91],
    ['observedAt', 'without a time', '2027-01-08'],
    ['updatedAt', 'in year 0', '0000-01-01T00:00:00Z'],
    ['id', 'that is no UUID', '12'],
    ['mood', 'as an unknown key', 'glad'],
  ]) {
    it(`refuses ${name} ${fault}`, async () => {
      const response = await putEntry(fixture, user, { [name]: value }).expect(
        400,
      );

      assert.match(response.body.error.message, new RegExp(name));
    });
  }

  it('refuses a guest', async () => {
    await putEntry(fixture, await createGuest(fixture)).expect(403);
  });

  it("leaves another user's entry with the same id unchanged", async () => {
    const entry = await addEntry(fixture, user);

    await addEntry(fixture, await signIn(fixture), {
      ...entry,
      notes: 'Other',
      updatedAt: LATER,
    });

    assert.deepEqual(await listItems(), [entry]);
  });
});

describe('DELETE /journal/:id', () => {
  it('leaves a tombstone without content', async () => {
    const entry = await addEntry(fixture, user);

    await deleteEntry(entry, { updatedAt: LATER }).expect(200);

    assert.deepEqual(await listItems({ since: 0 }), [
      { id: entry.id, updatedAt: LATER, deleted: true },
    ]);
  });

  it('keeps an entry that was edited later', async () => {
    const entry = await addEntry(fixture, user);

    await deleteEntry(entry, { updatedAt: EARLIER }).expect(200);

    assert.deepEqual(await listItems(), [entry]);
  });

  it('supersedes an earlier PUT that arrives after it', async () => {
    const id = randomUUID();
    await deleteEntry({ id }, { updatedAt: LATER }).expect(200);

    await addEntry(fixture, user, { id });

    assert.deepEqual(await listItems(), []);
  });

  it("answers another user's id with a 404", async () => {
    const entry = await addEntry(fixture, user);

    await deleteEntry(entry, {}, await signIn(fixture)).expect(404);
  });
});

describe('GET /journal', () => {
  it('lists the changes after `since`, whatever their updatedAt', async () => {
    await addEntry(fixture, user);
    const { revision } = await fetchJournal(fixture, user);

    const entry = await addEntry(fixture, user, { updatedAt: EARLIER });

    assert.deepEqual(await listItems({ since: revision }), [entry]);
  });

  it('lists each of 120 concurrent writes once across two pages', async () => {
    const entries = await Promise.all(
      Array.from({ length: 120 }, () => addEntry(fixture, user)),
    );

    const firstPage = await fetchJournal(fixture, user);
    const lastPage = await fetchJournal(fixture, user, {
      cursor: firstPage.nextCursor,
    });

    const listIds = (items) => items.map(({ id }) => id).sort();
    assert.deepEqual(
      listIds([...firstPage.items, ...lastPage.items]),
      listIds(entries),
    );
    assert.equal(lastPage.nextCursor, undefined);
  });
});
