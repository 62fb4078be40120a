/** Gradle and Xcode run this before a release build. It fails unless the app's .env is complete. */
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { z } from 'zod';

const releaseConfigurationSchema = z.object({
  API_BASE_URL: z.url({ protocol: /^https$/, error: 'API_BASE_URL must be an https:// URL' }),
  MAPBOX_ACCESS_TOKEN: z
    .string({ error: 'MAPBOX_ACCESS_TOKEN must be a public Mapbox token (pk.…)' })
    .startsWith('pk.'),
});

function findProblems(filePath: string): string[] {
  if (!existsSync(filePath)) {
    return ['the file does not exist; create it from .env.example'];
  }
  const result = releaseConfigurationSchema.safeParse(parseEnv(readFileSync(filePath, 'utf8')));
  return result.error?.issues.map(issue => issue.message) ?? [];
}

// react-native-config selects its file with the same variable.
const configurationPath = process.env.ENVFILE || '.env';
for (const problem of findProblems(configurationPath)) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${configurationPath}: ${problem}`);
  process.exitCode = 1;
}
