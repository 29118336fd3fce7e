// Builds the release bundle of each platform into build/, checks its sources
// and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'bench', 'server'];
// A release bundle requires a URL. These bundles are only checked, never shipped.
const PLACEHOLDER_API_URL = 'https://api.earthshine.invalid';
const HERMES_DIRECTORY_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

const hermesPath = path.join(
  createRequire(import.meta.url).resolve('hermes-compiler/package.json'),
  `../hermesc/${HERMES_DIRECTORY_BY_PLATFORM[process.platform]}/hermesc`,
);

function checkSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const forbiddenSources = sources
    .map((source) => path.relative('.', source))
    .filter((source) =>
      FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists non-app sources: ${forbiddenSources.join(', ')}`,
    );
  }
}

function checkApiUrl(bundlePath: string): void {
  if (!readFileSync(bundlePath, 'utf8').includes(PLACEHOLDER_API_URL)) {
    throw new Error(`EARTHSHINE_API_URL was not inlined into ${bundlePath}`);
  }
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, EARTHSHINE_API_URL: PLACEHOLDER_API_URL },
    },
  );
  checkSources(`${bundlePath}.map`);
  checkApiUrl(bundlePath);
  execFileSync(
    hermesPath,
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bundlePath}.hbc: ${statSync(`${bundlePath}.hbc`).size} bytes`);
}
