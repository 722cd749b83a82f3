import {
  createOnePasswordData,
  createOnePasswordItem,
  OTP_SECRET,
} from '../../../../test/fixtures/passwordExports';
import { createZip } from '../../../../test/fixtures/readImport';
import { parseItems } from '../../../../test/parseContent';

const parseExport = (...items) =>
  parseItems('all.1pux', createZip({ 'export.data': createOnePasswordData(items) }));
const createField = (id, value) => ({ id, title: id, value });

test('reads a login by the designation of its fields', async () => {
  const loginFields = [
    { name: 'pw', designation: 'password', value: ' secret' },
    { name: 'mail', designation: 'username', value: 'me' },
  ];
  expect(await parseExport(createOnePasswordItem({ details: { loginFields } }))).toMatchObject([
    { username: 'me', password: ' secret', categoryName: 'Family', createdAt: 1_600_000_000_000 },
  ]);
});

test('links the first code and keeps the second as a hidden field', async () => {
  const fields = [createField('a', { totp: OTP_SECRET }), createField('b', { totp: 'MFRGGZDF' })];
  expect(await parseExport(createOnePasswordItem({ fields }))).toMatchObject([
    { otp: { secret: OTP_SECRET }, customFields: [{ value: 'MFRGGZDF', isHidden: true }] },
  ]);
});

test('reads a card', async () => {
  const fields = [
    createField('ccnum', { creditCardNumber: '4242 4242 4242 4242' }),
    createField('expiry', { monthYear: 203104 }),
    createField('cvv', { concealed: '007' }),
  ];
  expect(await parseExport(createOnePasswordItem({ categoryUuid: '002', fields }))).toMatchObject([
    { number: '4242424242424242', brand: 'Visa', expiryMonth: 4, expiryYear: 2031, securityCode: '007' },
  ]);
});

test('reads a passport as an identity', async () => {
  const fields = [
    createField('number', { string: 'X1' }),
    createField('expiry_date', { date: Date.UTC(2031, 3, 12, 12, 1) / 1000 }),
  ];
  expect(await parseExport(createOnePasswordItem({ categoryUuid: '106', fields }))).toMatchObject([
    { kind: 'identity', documentType: 'passport', documentNumber: 'X1', expiryDate: '2031-04-12' },
  ]);
});

test('reports an attached file', async () => {
  const fields = [createField('scan', { file: { fileName: 'scan.pdf' } })];
  expect((await parseExport(createOnePasswordItem({ fields })))[1]).toMatchObject({ reason: 'attachment' });
});

test('reads the wrapped items of an early export', async () => {
  expect(await parseExport({ item: createOnePasswordItem() })).toMatchObject([
    { kind: 'login', title: 'Item' },
  ]);
});

test('keeps archived items and omits trashed ones', async () => {
  const items = [createOnePasswordItem({ state: 'archived' }), createOnePasswordItem({ trashed: true })];
  expect(await parseExport(...items)).toHaveLength(1);
});
