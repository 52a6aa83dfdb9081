/** Writes the OpenAPI file and the app's API types. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/generated/api.ts';

function generateFiles(openApiPath: string, typesPath: string): void {
  const specArguments = ['spec', '--quiet', '--indent', '2', '--output', path.resolve(openApiPath)];
  execFileSync('poetry', ['run', 'flask', '-A', 'dev.wsgi', ...specArguments], {
    cwd: 'server',
    stdio: 'inherit',
  });
  execFileSync(
    'openapi-typescript',
    [openApiPath, '--output', typesPath, '--default-non-nullable', 'false'],
    { stdio: 'inherit' },
  );
}

function checkFiles(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hessa-api-'));
  const getOutputPath = (filePath: string) => path.join(outputDirectory, path.basename(filePath));
  try {
    generateFiles(getOutputPath(OPENAPI_PATH), getOutputPath(TYPES_PATH));
    for (const filePath of [OPENAPI_PATH, TYPES_PATH]) {
      if (readFileSync(filePath).equals(readFileSync(getOutputPath(filePath)))) continue;
      console.error(`${filePath} is stale. Run "npm run generate:api".`);
      process.exitCode = 1;
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

if (process.argv.includes('--check')) checkFiles();
else generateFiles(OPENAPI_PATH, TYPES_PATH);
