import assert from 'node:assert/strict';
import { it } from 'node:test';
import { listQueryWords } from '../../../server/src/catalog/searchTerms';
import { TextIndex } from '../../../server/src/catalog/TextIndex';
import { createPhenomenon } from '../../support/domain/forecastFixtures';

for (const [queryText, family] of [
  ['birds of prey', 'raptor'],
  ['wading birds', 'wadingBird'],
  ['seabirds', 'penguin'],
  ['marine mammals', 'seal'],
  ['big cats', 'bigCat'],
  ['reptiles', 'turtle'],
  ['fish', 'shoal'],
  ['tides', 'tidalBore'],
  ['waves', 'blowhole'],
  ['blossom', 'floweringTree'],
  ['stargazing', 'zodiacalLight'],
  ['geothermal', 'mudVolcano'],
]) {
  it(`matches "${queryText}" to an entry of family ${family}`, () => {
    const index = new TextIndex([
      createPhenomenon(),
      createPhenomenon({ family }),
    ]);

    const matches = index.findMatches(listQueryWords(queryText));

    assert.deepEqual(
      matches.map(({ phenomenon }) => phenomenon.family),
      [family],
    );
  });
}
