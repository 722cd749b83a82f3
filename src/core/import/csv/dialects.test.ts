import { OTP_SECRET } from '../../../../test/fixtures/passwordExports';
import { createZip } from '../../../../test/fixtures/readImport';
import { parseContent, parseItems } from '../../../../test/parseContent';
import { getPlainText } from '../../notes/richText';

const LASTPASS_HEADER = 'url,username,password,extra,name,grouping,fav';
const NORDPASS_HEADER = 'name,url,username,password,note,cardholdername,cardnumber,cvc,expirydate,folder';
const KEEPASSXC_HEADER = 'Group,Title,Username,Password,URL,Notes';
const parseLines = (...lines) => parseItems('export.csv', lines.join('\n'));

test.each([
  ['chrome-csv', 'name,url,username,password', 'lab.example,https://lab.example,me,pw'],
  ['firefox-csv', 'url,username,password,httpRealm,guid', 'https://lab.example,me,pw,,{1}'],
  [
    'apple-passwords-csv',
    'Title,URL,Username,Password,Notes,OTPAuth',
    'lab.example,https://lab.example,me,pw,,',
  ],
  [
    '1password-csv',
    'Title,Url,Username,Password,OTPAuth,Archived',
    'lab.example,https://lab.example,me,pw,,false',
  ],
  ['lastpass-csv', LASTPASS_HEADER, 'https://lab.example,me,pw,,lab.example,,0'],
  ['keepassxc-csv', KEEPASSXC_HEADER, 'Root,lab.example,me,pw,https://lab.example,'],
  ['keepass-csv', 'Account,Login Name,Password,Web Site,Comments', 'lab.example,me,pw,https://lab.example,'],
  ['nordpass-csv', NORDPASS_HEADER, 'lab.example,https://lab.example,me,pw,,,,,,'],
  [
    'dashlane-csv',
    'username,username2,title,password,url,otpSecret',
    'me,,lab.example,pw,https://lab.example,',
  ],
  [
    'bitwarden-csv',
    'type,name,login_uri,login_username,login_password',
    'login,lab.example,https://lab.example,me,pw',
  ],
  [
    'proton-pass-csv',
    'type,name,url,username,password,note,totp',
    'login,lab.example,https://lab.example,me,pw,,',
  ],
  ['generic-csv', 'Titel,Webseite,Benutzername,Passwort', 'lab.example,https://lab.example,me,pw'],
])('reads a login from %s', async (format, header, row) => {
  const expectedLogin = { title: 'lab.example', url: 'https://lab.example', username: 'me', password: 'pw' };
  expect(await parseContent('export.csv', `${header}\n${row}`)).toMatchObject({
    format,
    items: [{ ...expectedLogin, categoryName: null, customFields: [] }],
  });
});

test('splits the URLs and fields of a Bitwarden row', async () => {
  const [login] = await parseLines(
    'name,fields,login_uri,login_username,login_password',
    'Lab,"Door: a: b\nsecond line","https://a.example/x,y,https://b.example",me,pw',
  );
  expect(login).toMatchObject({
    url: 'https://a.example/x,y',
    customFields: [{ value: 'https://b.example' }, { name: 'Door', value: 'a: b\nsecond line' }],
  });
});

test('undoes the backslash escapes of KeePass', async () => {
  const header = '"Account","Login Name","Password","Web Site","Comments"';
  expect(await parseLines(header, String.raw`"Lab","me","a\"b\\","",""`)).toMatchObject([
    { password: 'a"b\\' },
  ]);
});

test('omits the recycle bin of KeePassXC', async () => {
  expect(
    await parseLines(KEEPASSXC_HEADER, 'Root/Recycle Bin,Old,,pw,,', 'Root/Work,New,,pw,,'),
  ).toMatchObject([{ title: 'New', categoryName: 'Work' }]);
});

test('lists the sync record of Firefox', async () => {
  expect(
    await parseLines('url,username,password,httpRealm', 'chrome://FirefoxAccounts,id,keys,'),
  ).toMatchObject([{ kind: 'unsupported', reason: 'browserAccount' }]);
});

test('reads a LastPass card note', async () => {
  const extra =
    'NoteType:Credit Card\nNumber:4242424242424242\nStart Date:,\nExpiration Date:May,2030\nNotes:a\nb:c';
  expect(await parseLines(LASTPASS_HEADER, `http://sn,,,"${extra}",Card,,0`)).toMatchObject([
    { kind: 'card', number: '4242424242424242', expiryMonth: 5, notes: 'a\nb:c', customFields: [] },
  ]);
});

test('keeps every line of a LastPass private key', async () => {
  const [note] = await parseLines(
    LASTPASS_HEADER,
    'http://sn,,,"NoteType:SSH Key\nPrivate Key:a\nb\nNotes:",Key,,0',
  );
  expect(getPlainText(note.document)).toBe('Private Key: a\nb');
});

test('infers the types of a NordPass export without a type column', async () => {
  const items = await parseLines(NORDPASS_HEADER, 'Card,,,,,Me,4242,123,04/31,', 'Note,,,,text,,,,,');
  expect(items.map(({ kind }) => kind)).toEqual(['card', 'note']);
});

test('reads a card number that a spreadsheet saved with a decimal point', async () => {
  expect(await parseLines(NORDPASS_HEADER, 'Card,,,,,,4242424242424242.0,,,')).toMatchObject([
    { number: '4242424242424242' },
  ]);
});

test('reads a Proton Pass card from the JSON in its note', async () => {
  const row = 'creditCard,Card,,,"{""number"":""4242"",""pin"":""99"",""note"":""spare""}",';
  expect(await parseLines('type,name,url,password,note,totp', row)).toMatchObject([
    { number: '4242', notes: 'spare', customFields: [{ value: '99', isHidden: true }] },
  ]);
});

test('reads every table of a Dashlane zip', async () => {
  const zip = createZip({
    'credentials.csv': `username,username2,title,password,otpSecret\nme,,Lab,pw,${OTP_SECRET}`,
    'securenotes.csv': 'title,note\nList,milk',
    'ids.csv': 'type,number,name,issue_date,expiration_date\npassport,X1,Me,,2031-4-2',
    'payments.csv': 'type,account_name,cc_number,account_number\nbank,Savings,,123',
    'other.csv': 'a,b\n1,2',
  });
  expect(await parseItems('dashlane.zip', zip)).toMatchObject([
    { kind: 'login', otp: { secret: OTP_SECRET } },
    { kind: 'note', isConverted: false },
    { kind: 'identity', documentType: 'passport', expiryDate: '2031-04-02' },
    { kind: 'note', title: 'Savings', isConverted: true },
    { kind: 'unsupported', title: 'other.csv' },
  ]);
});

test('reads the passwords of a Safari zip', async () => {
  const zip = createZip({ 'Passwords.csv': 'Title,URL,Username,Password,Notes,OTPAuth\nLab,,me,pw,,' });
  expect(await parseContent('Safari Export.zip', zip)).toMatchObject({
    format: 'safari-zip',
    items: [{ password: 'pw' }],
  });
});
