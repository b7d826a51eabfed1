import { spawnSync } from 'node:child_process';
import path from 'node:path';

const ROOT_DIRECTORY = path.dirname(require.resolve('../package.json'));

// ESLint reads these statements as text. None is executed.
const NETWORK_STATEMENTS = [
  "import { fetch as expoFetch } from 'expo/fetch';",
  "import { UploadTask } from 'expo-file-system';",
  "import { uploadAsync } from 'expo-file-system/legacy';",
  "import('expo/fetch');",
  'fetch(url);',
  'globalThis.fetch(url);',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'new EventSource(url);',
  'File.downloadFileAsync(url, file);',
  'file.upload(url);',
  'Notifications.getExpoPushTokenAsync();',
];

function lintSource(source, filePath) {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--format=json',
      '--stdin',
      `--stdin-filename=${filePath}`,
    ],
    { cwd: ROOT_DIRECTORY, input: source, encoding: 'utf8' }
  );
  return JSON.parse(stdout)[0].messages;
}

test('ESLint rejects each network statement in src', () => {
  const messages = lintSource(
    NETWORK_STATEMENTS.join('\n'),
    'src/services/example.ts'
  );
  const rejectedStatements = messages
    .filter(({ ruleId }) => ruleId.startsWith('no-restricted-'))
    .map(({ line }) => NETWORK_STATEMENTS[line - 1]);

  expect(new Set(rejectedStatements)).toEqual(new Set(NETWORK_STATEMENTS));
});
