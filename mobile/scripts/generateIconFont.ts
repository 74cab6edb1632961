// Writes the subset of Ionicons whose names appear in the app's source. The whole font is 390 kB.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { IONICON_CODE_POINTS, IONICONS_FONT_PATH } from './ionicons';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');

function readAppSource(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('.test.'))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
}

async function generateIconFont(): Promise<void> {
  const source = readAppSource();
  const isQuoted = (name: string): boolean => new RegExp(`['"]${name}['"]`).test(source);
  // An icon brings its outline variant, whose name the source may compose.
  const glyphs = Object.entries(IONICON_CODE_POINTS).filter(
    ([name]) => isQuoted(name) || isQuoted(name.replace(/-outline$/, '')),
  );
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  const font = await subsetFont(readFileSync(IONICONS_FONT_PATH), characters);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'IoniconsSubset.ttf'), font);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'glyphs.generated.json'),
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
}

void generateIconFont();
