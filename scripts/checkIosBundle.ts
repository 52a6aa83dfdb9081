/** Exports the production iOS bundle. Fails if it exceeds the size limit or holds a dev/ file. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_MEGABYTES = 9;
// Source maps name each file from the project root, as in "/src/App.tsx".
const PRODUCTION_ENTRY = '/index.ts';
const DEV_DIRECTORY = '/dev/';

/** Returns the paths of the exported files. */
function exportBundle(outputDirectory: string, ...flags: string[]): string[] {
  const args = ['expo', 'export', '--platform', 'ios', '--output-dir', outputDirectory, ...flags];
  execFileSync('npx', args, {
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(outputDirectory, name))
    .filter((filePath) => statSync(filePath).isFile());
}

function checkBundleSize(outputDirectory: string): void {
  const fileSizes = exportBundle(outputDirectory).map((filePath) => statSync(filePath).size);
  const megabytes = fileSizes.reduce((total, size) => total + size, 0) / BYTES_PER_MEGABYTE;

  console.log(`iOS export: ${megabytes.toFixed(2)} MB in ${fileSizes.length} files`);
  if (megabytes > MAX_MEGABYTES) throw new Error(`The iOS export exceeds ${MAX_MEGABYTES} MB`);
}

// Source maps shrink the bytecode, so this export is separate from the one that is measured.
function checkBundleSources(outputDirectory: string): void {
  const sources = exportBundle(outputDirectory, '--source-maps', '--no-bytecode')
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath): string[] => JSON.parse(readFileSync(filePath, 'utf8')).sources);
  const devSources = sources.filter((source) => source.startsWith(DEV_DIRECTORY));

  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The source map does not list ${PRODUCTION_ENTRY}; its path format changed`);
  }
  if (devSources.length > 0) throw new Error(`The iOS bundle holds ${devSources.join(', ')}`);
  console.log(`iOS bundle: ${sources.length} modules, none from dev/`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'hessa-ios-export-'));
try {
  checkBundleSize(path.join(temporaryDirectory, 'bytecode'));
  checkBundleSources(path.join(temporaryDirectory, 'sources'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
