// Parses copies of valid inputs in which one fragment repeats, and prints the number of outcomes of each kind.
// amplification.test.ts runs it in a process with a limited heap. An untyped error ends that process.
import fc from 'fast-check';

import { ImportError } from '../../src/core/import/importError';
import { parseOtpLink } from '../../src/core/otp/otpLink';
import { OtpError } from '../../src/core/otp/otpParameters';
import { parseTransferLink } from '../../src/core/otp/transferLink';
import * as codes from '../fixtures/codeExports';
import { createDatabaseXml, createEntryXml, createKdbx, KDBX_PASSWORD } from '../fixtures/keepass/createKdbx';
import * as notes from '../fixtures/noteExports';
import { MIXED_BITWARDEN_EXPORT } from '../fixtures/passwordExports';
import { readImport } from '../fixtures/readImport';

const REPEATED_LENGTH = 500_000;
const SAMPLE_OPTIONS = { seed: 20_270_110, numRuns: 12 };

const MARKDOWN =
  '---\ntags: [a, b]\n---\n# H\n\n*a* **b** ~~c~~ `d` [e](https://f.example) ![[g.png]] <b>h</b>\n\n' +
  '- [x] a\n  - b\n\n> q\n\n| a | b |\n|---|---|\n| 1 | 2 |\n\n```js\nx\n```\n\n<div>x</div>\nT\n';
const ENML = '<div style="white-space: pre">a <b>b</b><br/><en-todo/>c</div><ul><li>d</li></ul>';

const createFileInput = (name, content) => ({
  text: typeof content === 'string' ? content : JSON.stringify(content),
  parseText: (text) => readImport(name, text),
});

/** Random fragments of `text` repeat, unless `fragments` lists some on which parsers commonly take quadratic time. */
const INPUTS = {
  link: { text: codes.OTP_LINK, parseText: (text) => parseOtpLink(text) },
  transferCode: { text: codes.createTransferLink('a', 0, 1), parseText: parseTransferLink },
  csv: createFileInput('a.csv', 'name,url,username,password\r\n"A, b",https://a.example,me,"p""w"\r\n'),
  bitwarden: createFileInput('a.json', MIXED_BITWARDEN_EXPORT),
  aegis: createFileInput('a.json', codes.createAegisExport()),
  keep: createFileInput('a.json', notes.createKeepNote({ textContent: 'a', textContentHtml: ENML })),
  evernote: createFileInput(
    'a.enex',
    notes.createEnex(notes.createEnexNote(ENML, notes.createEnexResource())),
  ),
  markdown: createFileInput('a.md', MARKDOWN),
  markdownDelimiters: {
    ...createFileInput('a.md', MARKDOWN),
    fragments: ['* **b', ' ~~c', 'x] a\n', 'T\n', ', b]\n'],
  },
  keepass: {
    text: createDatabaseXml(createEntryXml({ Title: 'a', Password: 'b' })),
    parseText: (xml) => readImport('a.kdbx', createKdbx(xml), { password: KDBX_PASSWORD }),
  },
};

async function countOutcomes({ text, parseText, fragments = undefined }) {
  const rangeArbitrary = fc.tuple(fc.nat(text.length - 1), fc.constantFrom(1, 2, 5, 20, 60));
  const ranges =
    fragments?.map((fragment) => [text.indexOf(fragment), fragment.length]) ??
    fc.sample(fc.noBias(rangeArbitrary), SAMPLE_OPTIONS);
  const counts = { resultCount: 0, refusalCount: 0 };
  for (const [offset, length] of ranges) {
    if (offset < 0) throw new RangeError('every fragment must occur in text');
    const repetition = ''.padEnd(REPEATED_LENGTH, text.slice(offset, offset + length));
    try {
      await parseText(text.slice(0, offset) + repetition + text.slice(offset));
      counts.resultCount += 1;
    } catch (error) {
      if (!(error instanceof ImportError || error instanceof OtpError)) throw error;
      counts.refusalCount += 1;
    }
  }
  return counts;
}

void countOutcomes(INPUTS[process.argv[2]]).then((counts) => console.log(JSON.stringify(counts)));
