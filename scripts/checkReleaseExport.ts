/** Fails when the iOS or Android export in dist/ holds a module or an asset from development code. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|test|e2e|benchmarks|scripts)\//;

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8')) as T;
}

function listModulePaths(platform: string): string[] {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const modulePaths = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => readJson<{ sources: string[] }>(path.join(directory, name)).sources);
  // If the source maps' path format changed, the pattern would match nothing and the check pass.
  if (!modulePaths.includes('/src/app/App.tsx')) {
    throw new Error(`The source maps in ${directory} do not list /src/app/App.tsx`);
  }
  return modulePaths;
}

function listAssetPaths(): string[] {
  const assetMapPath = path.join(EXPORT_DIRECTORY, 'assetmap.json');
  return Object.values(readJson<Record<string, { files: string[] }>>(assetMapPath))
    .flatMap((asset) => asset.files)
    .map((file) => path.relative('.', file));
}

const exportedPaths = new Set([...PLATFORMS.flatMap(listModulePaths), ...listAssetPaths()]);
const developmentPaths = [...exportedPaths].filter((file) => DEVELOPMENT_PATH_PATTERN.test(file));

if (developmentPaths.length > 0) {
  console.error(`The release export contains development code:\n${developmentPaths.join('\n')}`);
  process.exit(1);
}
console.log(`The release export has ${exportedPaths.size} files, none from development code.`);
