import assert from 'node:assert/strict';
import { it } from 'node:test';
import { FIXED_SKY_OBJECTS } from '@earthshine/domain/astronomy/fixedSkyObjects';
import { SKY_CATALOG } from '@earthshine/domain/sky/skyCatalog';
import {
  findSkyTarget,
  searchSkyTargets,
  SKY_TARGETS,
} from '@earthshine/domain/sky/skyTargets';

it('bundles a catalog under 400 kB', () => {
  assert.ok(Buffer.byteLength(JSON.stringify(SKY_CATALOG)) < 400_000);
});

it('has lines for all 88 constellations', () => {
  const names = SKY_CATALOG.constellations
    .filter(({ lines }) => lines.length > 0)
    .map(({ name }) => name.replace(/^Serpens .*/, 'Serpens'));

  assert.equal(new Set(names).size, 88);
});

it('gives every target its own id', () => {
  assert.deepEqual(
    SKY_TARGETS.filter((target) => findSkyTarget(target.id) !== target),
    [],
  );
});

it('has a target for every object that a phenomenon can name', () => {
  assert.deepEqual(
    FIXED_SKY_OBJECTS.filter(({ id }) => !findSkyTarget(id)),
    [],
  );
});

it('ranks every target first in a search for its name', () => {
  assert.deepEqual(
    SKY_TARGETS.filter((target) => searchSkyTargets(target.name)[0] !== target),
    [],
  );
});

for (const [searchText, expectedName] of [
  ['  JUPI ', 'Jupiter'],
  ['bootes', 'Boötes'],
  ['milky   way', 'Milky Way core'],
  ['Perseids', 'Perseid radiant'],
  ['Perseid meteor shower', 'Perseid radiant'],
  ['the moon', 'Moon'],
  ['north star', 'Polaris'],
  ['The Plough', 'Ursa Major'],
  ['seven sisters', 'Pleiades'],
  ['orions belt', 'Alnilam'],
  ['ori', 'Orion'],
  ['M31', 'Andromeda Galaxy'],
  ['big dipper', 'Ursa Major'],
  ['Berenice’s hair', 'Coma Berenices'],
]) {
  it(`finds ${expectedName} for "${searchText}"`, () => {
    assert.equal(searchSkyTargets(searchText)[0].name, expectedName);
  });
}

it('finds nothing for an unknown name', () => {
  assert.deepEqual(searchSkyTargets('(vulcan*'), []);
});
