import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  phenomenonDetailSchema,
  phenomenonSummarySchema,
} from '@earthshine/domain/catalog/catalogApi';
import { catalogEntrySchema } from '@earthshine/domain/catalog/phenomenon';
import { createPhenomenon } from '../../support/domain/forecastFixtures';

const entry = createPhenomenon({ type: 'life', family: 'penguin', sites: [] });
const newFamilyEntry = { ...entry, family: 'marsupial' };

for (const [name, schema] of Object.entries({
  summary: phenomenonSummarySchema,
  detail: phenomenonDetailSchema,
})) {
  it(`keeps a listed family in a ${name}`, () => {
    assert.equal(schema.parse(entry).family, 'penguin');
  });

  it(`parses an unlisted family in a ${name} as unknown`, () => {
    assert.equal(schema.parse(newFamilyEntry).family, 'unknown');
  });
}

for (const family of ['marsupial', 'unknown']) {
  it(`rejects the family "${family}" in a catalog file`, () => {
    const { error } = catalogEntrySchema.safeParse({ ...entry, family });

    assert.deepEqual(
      error?.issues.map(({ path }) => path),
      [['family']],
    );
  });
}
