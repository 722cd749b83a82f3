import { parse as parseYaml, stringify as formatYaml } from 'yaml';

import { NOTE_COLORS } from '../../notes/note';
import type { ImportedNote } from '../importedItem';

const FRONT_MATTER_PATTERN = /^---[ \t]*\n([^]{0,5000}?)\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;

export type NoteProperties = Pick<
  ImportedNote,
  'title' | 'folderName' | 'color' | 'isPinned' | 'createdAt' | 'updatedAt'
>;

export interface MarkdownParts {
  properties: Partial<NoteProperties>;
  /** The front matter that matches no property, one `key: value` per line. */
  otherLines: string[];
  body: string;
}

function parseTime(text: string): number | null {
  const timeMs = /^\d{4}-\d\d-\d\d/.test(text) ? Date.parse(text.replace(/^(.{10}) /, '$1T')) : NaN;
  return timeMs >= 0 ? timeMs : null;
}

/** Accepts the keys of Joplin, Notesnook and Obsidian. Returns null for any other key or an invalid value. */
function parseProperty(key: string, value: string): Partial<NoteProperties> | null {
  const color = NOTE_COLORS.find((name) => name === value);
  const timeMs = parseTime(value);
  if (key === 'title') return { title: value };
  if (key === 'folder') return { folderName: value || null };
  if (key === 'color' && color) return { color };
  if (key === 'pinned') return { isPinned: /^(true|yes)$/i.test(value) };
  if (/^(date[ _-])?created([ _-]?at)?$/.test(key) && timeMs !== null) return { createdAt: timeMs };
  if (/^(date[ _-])?(updated|modified)([ _-]?at)?$/.test(key) && timeMs !== null)
    return { updatedAt: timeMs };
  return null;
}

function parseMapping(yaml: string): [string, unknown][] | null {
  try {
    // The failsafe schema reads every scalar as text, so a title such as 007 keeps its spelling.
    const value: unknown = parseYaml(yaml, {
      schema: 'failsafe',
      logLevel: 'error',
      maxAliasCount: 0,
      prettyErrors: false,
    });
    return typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.entries(value)
      : null;
  } catch {
    return null;
  }
}

/** A leading block that is not a YAML mapping stays in the body. */
export function splitFrontMatter(markdown: string): MarkdownParts {
  const [block = '', yaml = ''] = FRONT_MATTER_PATTERN.exec(markdown) ?? [];
  const pairs = block ? parseMapping(yaml) : null;
  const parts: MarkdownParts = {
    properties: {},
    otherLines: [],
    body: pairs ? markdown.slice(block.length) : markdown,
  };
  for (const [key, value] of pairs ?? []) {
    const property = typeof value === 'string' ? parseProperty(key.toLowerCase(), value) : null;
    const texts = [value].flat().map((item) => (typeof item === 'string' ? item : JSON.stringify(item)));
    if (property) Object.assign(parts.properties, property);
    else parts.otherLines.push(`${key}: ${texts.join(', ')}`);
  }
  return parts;
}

export function formatFrontMatter(note: NoteProperties & { createdAt: number; updatedAt: number }): string {
  const values = {
    title: note.title,
    folder: note.folderName ?? undefined,
    color: note.color === 'none' ? undefined : note.color,
    pinned: note.isPinned || undefined,
    created: new Date(note.createdAt).toISOString(),
    updated: new Date(note.updatedAt).toISOString(),
  };
  // JSON-style quoting keeps each value on one line, where it cannot end the block.
  const options = {
    defaultStringType: 'QUOTE_DOUBLE',
    defaultKeyType: 'PLAIN',
    doubleQuotedAsJSON: true,
  } as const;
  return `---\n${formatYaml(values, options)}---\n\n`;
}
