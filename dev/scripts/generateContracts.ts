/** Writes the files that derive from the server's definitions. `--check` only reports drift. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import openapiTypeScript, { astToString } from 'openapi-typescript';

import { ROOT_DIRECTORY, runPythonModule } from './python';

async function generateFiles(): Promise<Record<string, string>> {
  const openApiDocument = runPythonModule('dev.write_openapi');
  const apiTypes = await openapiTypeScript(openApiDocument, {
    defaultNonNullable: false,
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });
  return {
    'server/openapi.json': openApiDocument,
    'App/Models/Generated/api.ts': astToString(apiTypes),
    'App/Models/Generated/cells.json': runPythonModule('dev.write_cells'),
    'App/Models/Generated/plants.json': runPythonModule('dev.write_plants'),
  };
}

async function main(): Promise<void> {
  const isCheck = process.argv.includes('--check');
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!isCheck) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${relativePath} is out of date. Run "npm run generate:contracts".`);
      process.exitCode = 1;
    }
  }
}

main();
