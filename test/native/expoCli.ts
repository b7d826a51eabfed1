import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

/** Runs the Expo CLI offline in `directory`. On failure it rejects with the CLI's stderr. */
export function runExpo(directory: string, cliArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd: directory,
      env: {
        ...process.env,
        // Jest sets `test`, which would change Babel's output.
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APPLE_TEAM_ID: 'TESTTEAM01',
      },
    }
  );
}
