/** Cuts the Material Community font down to the icons that the source names. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { ROOT_DIRECTORY } from '../expo';

const SOURCE_DIRECTORIES = ['app', 'dev/browser', 'dev/sample', 'domain', 'src'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/fonts');
const ICON_PACKAGE = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const NAME_LITERAL_PATTERN = /(?<=['"])[a-z0-9-]+(?=['"])/g;

function readPackageFile(relativePath: string): Buffer {
  return readFileSync(require.resolve(`${ICON_PACKAGE}/${relativePath}`));
}

/** Any string literal counts, which costs a few unused icons and misses none. */
function listNameLiterals(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && !file.includes('node_modules'))
    .flatMap(
      (file) => readFileSync(path.join(directory, file), 'utf8').match(NAME_LITERAL_PATTERN) ?? [],
    );
}

async function subsetIconFont(): Promise<void> {
  const literals = new Set(
    SOURCE_DIRECTORIES.flatMap((name) => listNameLiterals(path.join(ROOT_DIRECTORY, name))),
  );
  const codePointsByName: Record<string, number> = JSON.parse(
    readPackageFile('glyphmaps/MaterialCommunityIcons.json').toString(),
  );
  const glyphs = Object.entries(codePointsByName).filter(([name]) => literals.has(name));
  const font = await subsetFont(
    readPackageFile('Fonts/MaterialCommunityIcons.ttf'),
    String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
    { targetFormat: 'truetype' },
  );
  const glyphMap = JSON.stringify(Object.fromEntries(glyphs), null, 2);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'iconGlyphs.json'), `${glyphMap}\n`);
  console.log(`${glyphs.length} icons, ${font.length} bytes`);
}

void subsetIconFont();
