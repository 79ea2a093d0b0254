/** Cuts MaterialCommunityIcons down to the icons in config/icons.ts: whole, it outweighs the app. */
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { ICON_NAMES } from '../config/icons';

const fromPackage = (path: string): URL =>
  new URL(import.meta.resolve(`@expo/vector-icons/build/vendor/react-native-vector-icons/${path}`));
const asset = (name: string): URL => new URL(`../assets/${name}`, import.meta.url);

const font = await readFile(fromPackage('Fonts/MaterialCommunityIcons.ttf'));
const everyGlyph = JSON.parse(
  await readFile(fromPackage('glyphmaps/MaterialCommunityIcons.json'), 'utf8'),
) as Record<string, number>;

const glyphs = ICON_NAMES.map((name): [string, number] => {
  const codePoint = everyGlyph[name];
  if (!codePoint) throw new Error(`MaterialCommunityIcons has no icon called "${name}"`);
  return [name, codePoint];
});

const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
await writeFile(asset('icons.ttf'), await subsetFont(font, characters));
await writeFile(asset('icons.json'), `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
