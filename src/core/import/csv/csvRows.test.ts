import { readRows } from './csvRows';

const yieldIfDue = async () => undefined;
const createRows = (count) =>
  Array.from({ length: count }, (_, index) => ({
    cells: [`site ${index}`, 'a\nb', 'pw'],
    lineNumber: 1 + 2 * index,
  }));
const formatRows = (rows, newline) =>
  rows.map(({ cells }) => `${cells[0]},"${cells[1]}",${cells[2]}`).join(newline);

describe.each([499, 500, 501, 1000, 1234])('%i rows', (count) => {
  const rows = createRows(count);

  test.each([
    ['LF', formatRows(rows, '\n')],
    ['CRLF and a final line ending', `${formatRows(rows, '\r\n')}\r\n`],
  ])('keep their cells and line numbers across batches with %s', async (_, text) => {
    expect(await readRows(text, ',', 0, yieldIfDue)).toEqual(rows);
  });
});

test('a byte order mark at the start of a batch does not shift the later rows', async () => {
  const rows = createRows(1100);
  const text = formatRows(rows, '\r\n').replace('site 500,', '\uFEFFsite 500,');
  expect(await readRows(text, ',', 0, yieldIfDue)).toEqual(rows);
});
