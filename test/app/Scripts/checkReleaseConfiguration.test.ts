/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'trachtblick-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runCheck(filePath: string) {
  return spawnSync('node', ['--import', 'tsx', 'scripts/checkReleaseConfiguration.ts'], {
    encoding: 'utf8',
    env: { ...process.env, ENVFILE: filePath },
  });
}

function writeConfiguration(apiBaseUrl: string, token: string): string {
  const filePath = path.join(directory, '.env');
  writeFileSync(filePath, `API_BASE_URL=${apiBaseUrl}\nMAPBOX_ACCESS_TOKEN=${token}\n`);
  return filePath;
}

test('accepts an HTTPS address and a public token', () => {
  const result = runCheck(writeConfiguration('https://api.example.org', 'pk.example'));

  expect(result.status).toBe(0);
});

test.each([
  ['an HTTP address', 'http://api.example.org', 'pk.example', 'API_BASE_URL must be an https://'],
  ['an empty token', 'https://api.example.org', '', 'MAPBOX_ACCESS_TOKEN must be a public'],
  ['a secret token', 'https://api.example.org', 'sk.example', 'MAPBOX_ACCESS_TOKEN must be a'],
])('rejects %s', (_name, apiBaseUrl, token, expectedMessage) => {
  const result = runCheck(writeConfiguration(apiBaseUrl, token));

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
});

test('rejects a missing file', () => {
  const result = runCheck(path.join(directory, 'missing'));

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('does not exist') });
});
