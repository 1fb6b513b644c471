import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/constants/licenses.gen.json');

/** Build tools that `expo` and `react-native` list as dependencies. No part of them ships. */
const BUILD_TOOL_PATTERN = new RegExp(
  `^(${[
    '@babel/(?!runtime$).+',
    '@types/.+',
    '@expo/(cli|config.*|env|fingerprint|image-utils|metro.*|plist|prebuild-config|local-build-cache-provider)',
    '@react-native/(codegen|community-cli-plugin|gradle-plugin)',
    'babel-.+',
    'expo-modules-autolinking',
    'hermes-compiler',
    'metro-(?!runtime$).+',
    'react-devtools-core',
    'commander|semver|tinyglobby|ws|yargs',
  ].join('|')})$`,
);

interface Manifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** Follows Node's lookup by hand, because many packages do not export their `package.json`. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const candidate = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (fromDirectory === ROOT_DIRECTORY) throw new Error(`Package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

function listShippedDirectories(): string[] {
  const directories = new Set([ROOT_DIRECTORY]);
  // A Set iterator also visits entries that are added while it runs.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (!BUILD_TOOL_PATTERN.test(name)) directories.add(findPackageDirectory(name, directory));
    }
  }
  return [...directories].slice(1);
}

/** Joins hard-wrapped lines, so that a phone can wrap each paragraph to its own width. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/^\s*[-=]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function describePackage(directory: string) {
  const { name, license } = readManifest(directory);
  if (!license) throw new Error(`Package ${name} declares no license`);
  const fileName = readdirSync(directory)
    .sort()
    .find((entry) => /^licen[sc]e/i.test(entry));
  const text = fileName
    ? readLicenseText(path.join(directory, fileName))
    : `${name} is published under the ${license} license.`;
  return { name, license, text };
}

const font = {
  name: 'Inter typeface',
  license: 'OFL-1.1',
  text: readLicenseText(path.join(ROOT_DIRECTORY, 'assets/fonts/OFL.txt')),
};
const packagesByName = new Map(
  listShippedDirectories()
    .map(describePackage)
    .map((entry) => [entry.name, entry]),
);
const packages = [...packagesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));

writeFileSync(OUTPUT_PATH, `${JSON.stringify([font, ...packages], null, 2)}\n`);
