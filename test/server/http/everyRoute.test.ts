import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { createApp } from '../../../server/src/app';
import { checkProperty } from '../../support/checkProperty';
import { signIn } from '../../support/server/accountActions';
import { dumpTables } from '../../support/server/personalData';
import { createServerFixture } from '../../support/server/serverFixture';
import { corruptSample } from './malformedRequests';
import {
  ALL_SAMPLES,
  AUTHENTICATED_SAMPLES,
  createOwner,
  sendSample,
} from './routeSamples';

const MALFORMED_REQUEST_COUNT = 20;
const API_DOC_URL = new URL('../../../docs/api.md', import.meta.url);

const fixture = createServerFixture();

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return Object.keys(route.methods).map(
        (method) => `${method.toUpperCase()} ${route.path}`,
      );
    }
    return handle.stack ? listRoutes(handle) : [];
  });
}

function listAppRoutes() {
  return listRoutes(createApp(fixture.server.dependencies).router).sort();
}

/** Returns a getter that reuses a user for as long as its token works. */
function reuseUser(createUser) {
  let user;
  return async () => {
    if (!user || !(await fixture.api.get('/account').set(user.headers)).ok) {
      user = await createUser(fixture);
    }
    return user;
  };
}

async function listUserRows({ id }) {
  const rows = Object.values(await dumpTables(fixture)).flat();
  return rows.filter((row) => row.includes(id)).sort();
}

/** Resolves to the status and the content, which for a ZIP file is that of its entries. */
async function readResponse(route, sample, { headers }) {
  const { status, type, body } = await sendSample(fixture, route, sample)
    .set(headers)
    .responseType('blob');
  const parts =
    type === 'application/zip' ? Object.values(unzipSync(body)) : [body];
  return `${status} ${Buffer.concat(parts)}`;
}

it('has a sample request for every route of the app', () => {
  assert.deepEqual(Object.keys(ALL_SAMPLES).sort(), listAppRoutes());
});

it('documents every route of the app', async () => {
  const page = await readFile(API_DOC_URL, 'utf8');

  assert.deepEqual(
    listAppRoutes().filter((route) => !page.includes(`\`${route}\``)),
    [],
  );
});

describe('authorization', () => {
  const getOwner = reuseUser(createOwner);
  const getOtherUser = reuseUser(signIn);

  for (const [route, createSample] of Object.entries(AUTHENTICATED_SAMPLES)) {
    it(`${route} answers 401 without a token`, async () => {
      await sendSample(fixture, route, createSample(await getOwner())).expect(
        401,
      );
    });

    if (route.startsWith('GET')) {
      it(`${route} answers another user as if the owner did not exist`, async () => {
        const [owner, otherUser] = [await getOwner(), await getOtherUser()];
        const sample = createSample(owner);

        const response = await readResponse(route, sample, otherUser);

        await fixture.api.delete('/account').set(owner.headers).expect(204);
        assert.equal(response, await readResponse(route, sample, otherUser));
      });
    } else {
      it(`${route} by another user neither changes nor returns the owner's data`, async () => {
        const [owner, otherUser] = [await getOwner(), await getOtherUser()];
        const expectedRows = await listUserRows(owner);

        const response = await readResponse(
          route,
          createSample(owner),
          otherUser,
        );

        const secrets = [owner.id, owner.email, owner.marker, owner.photoKey];
        assert.deepEqual(await listUserRows(owner), expectedRows);
        assert.doesNotMatch(response, new RegExp(secrets.join('|')));
      });
    }
  }
});

describe('malformed requests', () => {
  const getOwner = reuseUser(createOwner);

  for (const [route, createSample] of Object.entries(ALL_SAMPLES)) {
    it(`${route} never answers 500`, async () => {
      const owner = await getOwner();

      await checkProperty(
        fc.asyncProperty(corruptSample(createSample(owner)), async (sample) => {
          const { status } = await sendSample(fixture, route, sample).set({
            ...owner.headers,
            ...sample.headers,
          });
          assert.notEqual(status, 500);
        }),
        MALFORMED_REQUEST_COUNT,
      );
    });

    it(`${route} has a sample that passes validation`, async () => {
      const owner = await getOwner();

      const response = await readResponse(route, createSample(owner), owner);

      assert.doesNotMatch(response, /invalid_parameter|malformed_request/);
    });
  }
});
