import { after, beforeEach } from 'node:test';
import supertest from 'supertest';
import { startTemporaryServer } from '../../../dev/server/temporaryServer';

export const DEFAULT_NOW = '2027-01-08T16:00:00Z';

/**
 * Runs the real server on its own database for the tests of one file. Each
 * test starts at `DEFAULT_NOW`. `replacements` and `environment` go to `startDevServer`.
 */
export function createServerFixture(replacements = {}, environment = {}) {
  const fixture = {
    server: null,
    api: null,
    /** Changes some of the dev conditions, and keeps the others. */
    setConditions(changes) {
      const { conditions } = fixture.server;
      conditions.setOverrides({ ...conditions.overrides, ...changes });
    },
  };
  beforeEach(async () => {
    fixture.server ??= await startTemporaryServer(replacements, environment);
    fixture.api = supertest(fixture.server.url);
    fixture.server.conditions.setOverrides({ now: DEFAULT_NOW });
  });
  after(() => fixture.server?.stop());
  return fixture;
}
