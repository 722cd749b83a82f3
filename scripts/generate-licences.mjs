// Writes the licence texts of the code that ships on a phone, for the About screen.
// Reads the source maps of `npm run check:bundles`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

const BUNDLE_DIRECTORY = 'dist';
const OUTPUT_PATH = 'src/features/settings/about/licences.json';
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice|third[_-]party[_-]licen[cs]es)/i;
const PACKAGE_DIRECTORY_PATTERN = /(?:node_modules\/(?:@[^/]+\/)?[^/]+\/)+/;
const CRYPTO_SOURCE_DIRECTORY = 'node_modules/react-native-quick-crypto/deps';

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readLicenceTexts(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((file) => file.isFile() && LICENCE_FILE_PATTERN.test(file.name))
    .map((file) => readFileSync(path.join(directory, file.name), 'utf8'));
}

/** Returns the first block comment of a C file, without its asterisks. */
function readHeaderComment(filePath) {
  const [, comment] = /\/\*([^]*?)\*(?:\/|\*{10})/.exec(readFileSync(filePath, 'utf8'));
  return comment.replace(/^ ?\*+/gm, '');
}

function listBundledDirectories() {
  return readdirSync(BUNDLE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath) => readJson(path.join(BUNDLE_DIRECTORY, filePath)).sources)
    .flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source) ?? []);
}

/** A direct dependency can ship native code or fonts without a module in the bundle. */
function listDirectDirectories() {
  return Object.keys(readJson('package.json').dependencies).map((name) => `node_modules/${name}/`);
}

function readPackage(directory) {
  const { name, license } = readJson(path.join(directory, 'package.json'));
  if (typeof license !== 'string') throw new TypeError(`${directory}package.json has no license string`);
  return { id: name, licence: license, texts: readLicenceTexts(directory) };
}

/** The C and C++ libraries that react-native-quick-crypto and op-sqlite link into the app. */
function readNativeLibraries() {
  const readTexts = (name) => readLicenceTexts(`${CRYPTO_SOURCE_DIRECTORY}/${name}`);
  return [
    { id: 'BLAKE3', licence: 'CC0-1.0 OR Apache-2.0', texts: readTexts('blake3') },
    {
      id: 'fastpbkdf2',
      licence: 'CC0-1.0',
      texts: [readHeaderComment(`${CRYPTO_SOURCE_DIRECTORY}/fastpbkdf2/fastpbkdf2.h`)],
    },
    { id: 'ncrypto', licence: 'MIT', texts: readTexts('ncrypto') },
    // The phone build downloads OpenSSL, so node_modules does not hold its licence.
    {
      id: 'OpenSSL',
      licence: 'Apache-2.0',
      texts: [readFileSync('scripts/generate-licences.openssl.txt', 'utf8')],
    },
    { id: 'simdutf', licence: 'Apache-2.0 OR MIT', texts: readTexts('simdutf') },
    {
      id: 'SQLite',
      licence: 'Public domain',
      texts: [readHeaderComment('node_modules/@op-engineering/op-sqlite/cpp/sqlite3.h')],
    },
  ];
}

/** Joins hard-wrapped lines, so that the text reflows on a phone and equal paragraphs compare equal. */
function splitIntoParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

// Most licences share their paragraphs, so each distinct paragraph is stored once.
const indexByParagraph = new Map();

function getParagraphIndex(paragraph) {
  if (!indexByParagraph.has(paragraph)) indexByParagraph.set(paragraph, indexByParagraph.size);
  return indexByParagraph.get(paragraph);
}

const directories = new Set([...listBundledDirectories(), ...listDirectDirectories()]);
const font = {
  id: 'JetBrains Mono',
  licence: 'OFL-1.1',
  texts: [readFileSync('src/ui/fontFiles/OFL.txt', 'utf8')],
};
const libraries = [...[...directories].map(readPackage), ...readNativeLibraries(), font];
const packages = [...new Map(libraries.map((library) => [library.id, library])).values()]
  .sort((first, second) => first.id.localeCompare(second.id, 'en'))
  .map(({ id, licence, texts }) => ({
    id,
    licence,
    paragraphIndexes: texts.flatMap(splitIntoParagraphs).map(getParagraphIndex),
  }));
const json = JSON.stringify({ packages, paragraphs: [...indexByParagraph.keys()] });
writeFileSync(OUTPUT_PATH, await format(json, { ...(await resolveConfig(OUTPUT_PATH)), parser: 'json' }));
console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
