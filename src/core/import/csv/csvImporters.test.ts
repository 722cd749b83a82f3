import fc from 'fast-check';

import { parseContent, parseItems } from '../../../../test/parseContent';

const HEADER = 'name,url,username,password';
const CLEAN_TABLE = `${HEADER}\nCafé,a.example,me,007\nBank,b.example,you,1e5\n`;
const parseTable = (content, context) => parseItems('table.csv', content, context);

test.each([
  ['a byte order mark', `\ufeff${CLEAN_TABLE}`],
  ['UTF-16', new Uint8Array(Buffer.from(`\ufeff${CLEAN_TABLE}`, 'utf16le'))],
  ['CRLF', CLEAN_TABLE.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_TABLE.replaceAll('\n', '\r')],
  ['CR CR LF', CLEAN_TABLE.replaceAll('\n', '\r\r\n')],
  ['mixed line endings', CLEAN_TABLE.replace('007\n', '007\r\n')],
  ['semicolons', CLEAN_TABLE.replaceAll(',', ';')],
  ['a space after each comma', CLEAN_TABLE.replaceAll(',', ', ')],
  ['tabs', CLEAN_TABLE.replaceAll(',', '\t')],
  ['a separator hint', `sep=;\n${CLEAN_TABLE.replaceAll(',', ';')}`],
  ['a title row', `My passwords,,,\n\n${CLEAN_TABLE}`],
  ['empty rows', CLEAN_TABLE.replaceAll('\n', '\n,,,\n\n')],
  ['empty columns', CLEAN_TABLE.replaceAll('\n', ',,\n')],
  ['other header spellings', CLEAN_TABLE.replace(HEADER, ' Name ,URL,User_Name,PASSWORD')],
  ['a repeated header', CLEAN_TABLE.replace('Bank', `${HEADER}\nBank`)],
])('reads a table with %s like the clean one', async (_, content) => {
  const expectedItems = await parseTable(CLEAN_TABLE);
  expect(expectedItems.map(({ password }) => password)).toEqual(['007', '1e5']);
  expect(await parseTable(content)).toEqual(expectedItems);
});

test('returns any quoted password unchanged', async () => {
  const character = fc.oneof(
    fc.constantFrom(...'",;\t\r\n\\ '),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ unit: character })),
      fc.constantFrom('\n', '\r\n'),
      async (passwords, newline) => {
        const rows = passwords.map((password) => `Lab,,me,"${password.replaceAll('"', '""')}"`);
        const items = await parseTable([HEADER, ...rows, ''].join(newline));
        expect(items.map(({ password }) => password)).toEqual(passwords);
      },
    ),
  );
});

test('keeps the leading space of a password when the header has no spaces', async () => {
  expect(await parseTable('name,password\nLab, pw')).toMatchObject([{ password: ' pw' }]);
});

test('keeps an unknown column as a custom field', async () => {
  expect(await parseTable('name,password,Security PIN\nLab,pw,0042')).toMatchObject([
    { customFields: [{ name: 'Security PIN', value: '0042', isHidden: true }] },
  ]);
});

test('lists a row whose unquoted comma shifted the password', async () => {
  expect(await parseTable(`${HEADER}\nLab,,me,first,second\nBank,,me,pw`)).toMatchObject([
    { kind: 'unsupported', title: '#2 Lab', reason: 'invalidRecord' },
    { title: 'Bank' },
  ]);
});

test('names the line of an unclosed quote', async () => {
  const { error } = await parseContent(
    'table.csv',
    `${HEADER}\nLab,,me,"two\nlines"\nBank,,me,"open\nShop,,me,pw`,
  );
  expect(error).toMatchObject({ reason: 'unbalancedQuotes', lineNumber: 4 });
});

describe('without a recognised header', () => {
  const table = 'Lab;me;p,w;blue\nBank;you;pw2;red';
  const fields = ['title', 'username', 'password', null];

  test('asks for the columns with the first rows', async () => {
    expect((await parseContent('table.csv', table)).error.sampleRows).toEqual([
      ['Lab', 'me', 'p,w', 'blue'],
      ['Bank', 'you', 'pw2', 'red'],
    ]);
  });

  test('reads the first row as a record', async () => {
    expect(await parseTable(table, { columnAssignment: { hasHeaderRow: false, fields } })).toMatchObject([
      { title: 'Lab', password: 'p,w', customFields: [{ name: '#4', value: 'blue' }] },
      { title: 'Bank' },
    ]);
  });

  test('names custom fields after an assigned header row', async () => {
    expect(await parseTable(table, { columnAssignment: { hasHeaderRow: true, fields } })).toMatchObject([
      { title: 'Bank', customFields: [{ name: 'Blue', value: 'red' }] },
    ]);
  });

  test('does not take a table with code links for a list of links', async () => {
    const { error } = await parseContent('table.csv', 'Lab,me,pw,otpauth://totp/Lab?secret=MFRGGZDF');
    expect(error.reason).toBe('columnsRequired');
  });

  test('does not take a later record for the header', async () => {
    expect((await parseContent('table.csv', 'Lab,me,pw\nRouter,user,password')).error.reason).toBe(
      'columnsRequired',
    );
  });
});

test('lists a row without content by its line number', async () => {
  const items = await parseTable('folder,name,password\nWork,Lab,pw\nTotal,,\n');
  expect(items).toMatchObject([{ title: 'Lab' }, { kind: 'unsupported', title: '#3' }]);
});
