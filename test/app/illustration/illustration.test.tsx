import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { renderAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import {
  getSceneName,
  SCENE_OVERRIDES,
} from '../../../src/components/illustration/getSceneName';
import {
  Illustration,
  type SceneName,
} from '../../../src/components/illustration/Illustration';
import { SCENES } from '../../../src/components/illustration/sceneRegistry';
import { ThemeContext, THEMES } from '../../../src/theme/theme';

interface TestElement {
  props: Record<string, unknown>;
}

/** Returns every string value of the prop `propName` in the rendered tree. */
function getPropValues(propName: string): string[] {
  return screen.UNSAFE_root.findAll(
    ({ props }: TestElement) => typeof props[propName] === 'string',
  ).map(({ props }: TestElement) => props[propName]);
}

describe.each(Object.keys(SCENES) as SceneName[])('the %s scene', (scene) => {
  it('renders paths that contain only commands and finite numbers', async () => {
    await renderAsync(<Illustration scene={scene} height={120} />);

    expect(getPropValues('d').join('')).toMatch(/^[MLHVQCAZ\d., -]+$/);
  });

  it('uses only red in the red light theme', async () => {
    await renderAsync(
      <ThemeContext value={THEMES.redLight}>
        <Illustration scene={scene} height={120} />
      </ThemeContext>,
    );

    const colors = ['fill', 'stroke', 'stopColor']
      .flatMap(getPropValues)
      .filter((paint) => paint !== 'none' && !paint.startsWith('url('));
    expect(colors).not.toHaveLength(0);
    expect(colors.filter((color) => !/^#[\da-f]{2}0000$/.test(color))).toEqual(
      [],
    );
  });
});

it('gives two instances of a scene different gradient ids', async () => {
  await renderAsync(
    <View>
      <Illustration scene="moon" height={120} />
      <Illustration scene="moon" height={120} />
    </View>,
  );

  const ids = getPropValues('id');
  expect(ids).not.toHaveLength(0);
  expect(new Set(ids).size).toBe(ids.length);
});

it('draws the same paths on every mount', async () => {
  await renderAsync(<Illustration scene="aurora" height={120} />);
  const expectedPaths = getPropValues('d');

  await renderAsync(<Illustration scene="aurora" height={120} />);

  expect(getPropValues('d')).toEqual(expectedPaths);
});

it.each([
  ['snowy-owl-winter-visits', 'owl'],
  ['stellers-sea-eagles', 'raptor'],
])('gives the raptor %s the %s scene', (id, expectedScene) => {
  expect(getSceneName({ id, name: id, type: 'life', family: 'raptor' })).toBe(
    expectedScene,
  );
});

it('overrides the scene only of ids that are in the catalog', () => {
  const directory = 'server/data/catalog';
  const catalogIds = readdirSync(directory, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) =>
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    )
    .map(({ id }) => id);

  const overriddenIds = SCENE_OVERRIDES.flatMap(
    ({ phenomenonIds }) => phenomenonIds,
  );

  expect(overriddenIds.filter((id) => !catalogIds.includes(id))).toEqual([]);
});
