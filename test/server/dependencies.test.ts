import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import manifest from '@waypurse/server/package.json';

const SOURCE_DIRECTORY = join(__dirname, '../../server/src');
const PACKAGE_NAME_PATTERN = /(?<=from ')(?!\.|node:)(@[^/']+\/)?[^/']+/g;

// The workspace hoists the app's packages, which hides an undeclared import until deployment.
test('the server declares every package that it imports', () => {
  const importedPackages = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .flatMap((source) => source.match(PACKAGE_NAME_PATTERN) ?? []);

  expect(new Set([...importedPackages, 'tsx'])).toEqual(
    new Set(Object.keys(manifest.dependencies)),
  );
});
