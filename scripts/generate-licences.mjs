// Writes the licence texts of the production dependencies, direct and transitive, for the About screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

const OUTPUT_PATH = 'src/features/settings/about/licences.json';
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice|third[_-]party[_-]licen[cs]es)/i;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Optional packages are build tools for one operating system, and are not installed everywhere. */
function listProductionDirectories() {
  return Object.entries(readJson('package-lock.json').packages)
    .filter(([directory]) => directory.startsWith('node_modules/'))
    .filter(
      ([, lockEntry]) => !(lockEntry.dev || lockEntry.devOptional || lockEntry.optional || lockEntry.link),
    )
    .map(([directory]) => directory);
}

/** Joins hard-wrapped lines, so that the text reflows on a phone and equal paragraphs compare equal. */
function readLicenceParagraphs(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((file) => file.isFile() && LICENCE_FILE_PATTERN.test(file.name))
    .flatMap((file) => readFileSync(path.join(directory, file.name), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

// Most licences share their paragraphs, so each distinct paragraph is stored once.
const indexByParagraph = new Map();

function getParagraphIndex(paragraph) {
  if (!indexByParagraph.has(paragraph)) indexByParagraph.set(paragraph, indexByParagraph.size);
  return indexByParagraph.get(paragraph);
}

const packagesByName = new Map();
for (const directory of listProductionDirectories()) {
  const { name, license } = readJson(path.join(directory, 'package.json'));
  if (typeof license !== 'string') throw new TypeError(`${directory}/package.json has no license string`);
  if (packagesByName.has(name)) continue;
  const paragraphIndexes = readLicenceParagraphs(directory).map(getParagraphIndex);
  packagesByName.set(name, { id: name, licence: license, paragraphIndexes });
}

const packages = [...packagesByName.keys()].sort().map((name) => packagesByName.get(name));
const json = JSON.stringify({ packages, paragraphs: [...indexByParagraph.keys()] });
writeFileSync(OUTPUT_PATH, await format(json, { ...(await resolveConfig(OUTPUT_PATH)), parser: 'json' }));
console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
