import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MAX_HEAP_SIZE_MB = 400;
/** Ends a hang. Linear parsing needs a few seconds for all copies of an input, and quadratic parsing many minutes. */
const TIMEOUT_MS = 100_000;

test.each([
  'link',
  'transferCode',
  'csv',
  'bitwarden',
  'aegis',
  'keep',
  'evernote',
  'markdown',
  'markdownDelimiters',
  'keepass',
])(
  'the %s input with a fragment repeated to 500 kB gives a result or a typed error in a limited heap',
  async (inputName) => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [
        `--max-old-space-size=${MAX_HEAP_SIZE_MB}`,
        '--import=tsx',
        require.resolve('./amplifiedInputs'),
        inputName,
      ],
      { timeout: TIMEOUT_MS },
    );
    const { resultCount, refusalCount } = JSON.parse(stdout);
    expect(resultCount + refusalCount).toBeGreaterThan(0);
  },
);
