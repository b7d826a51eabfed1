import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './expoCli';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'src',
  'targets',
];

// Left in `targets/` by a developer's own prebuild, where it would hide a broken plugin.
const PREBUILD_OUTPUT =
  /targets.widget.(quotes\.json|Assets\.xcassets|.*\.ttf)$/;

/**
 * Prebuilds `platform` before the calling file's tests. It works in a temporary
 * copy, because prebuild deletes `android/` and `ios/`.
 */
export function setUpPrebuiltProject(platform: 'android' | 'ios') {
  let directory: string;

  beforeAll(async () => {
    directory = mkdtempSync(join(tmpdir(), `footing-${platform}-`));
    for (const name of PREBUILD_INPUTS) {
      cpSync(join(PROJECT_DIRECTORY, name), join(directory, name), {
        recursive: true,
        filter: source => !PREBUILD_OUTPUT.test(source),
      });
    }
    symlinkSync(
      join(PROJECT_DIRECTORY, 'node_modules'),
      join(directory, 'node_modules'),
      'junction'
    );
    await runExpo(directory, [
      'prebuild',
      '--no-install',
      '--platform',
      platform,
    ]);
  });

  afterAll(() => rmSync(directory, { recursive: true }));

  return {
    getPath: (path: string) => join(directory, path),
    readText: (path: string) => readFileSync(join(directory, path), 'utf8'),
  };
}
