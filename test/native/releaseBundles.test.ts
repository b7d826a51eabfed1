import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './expoCli';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/export');
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

beforeAll(() =>
  runExpo(PROJECT_DIRECTORY, [
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ])
);

function readOutput(path) {
  return readFileSync(join(OUTPUT_DIRECTORY, path));
}

function readMetadata(platform) {
  return JSON.parse(readOutput('metadata.json')).fileMetadata[platform];
}

function listBundledModules(platform) {
  return JSON.parse(readOutput(`${readMetadata(platform).bundle}.map`)).sources;
}

describe.each(['android', 'ios'])('the %s bundle', platform => {
  test('is Hermes bytecode', () => {
    const bundle = readOutput(readMetadata(platform).bundle);

    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds the app', () => {
    expect(listBundledModules(platform)).toContain('/src/App.tsx');
  });

  test.each([
    ['dev/', /^\/dev\//],
    ['the tests', /^\/(test|e2e)\/|\.test\.tsx?$/],
    ['react-native-web', /\/node_modules\/react-native-web\//],
  ])('holds nothing from %s', (_name, pattern) => {
    const modules = listBundledModules(platform);

    expect(modules.filter(path => pattern.test(path))).toEqual([]);
  });
});

test('the Android bytecode and assets total at most 6.5 MB', () => {
  const { bundle, assets } = readMetadata('android');
  const paths = new Set([bundle, ...assets.map(asset => asset.path)]);
  const byteCount = [...paths].reduce(
    (total, path) => total + statSync(join(OUTPUT_DIRECTORY, path)).size,
    0
  );

  expect(byteCount).toBeLessThanOrEqual(6_500_000);
});
