import fc from 'fast-check';

import { createCard, createIdentity, createLogin } from '../../../test/records';
import {
  applyChanges,
  createBlankFormValues,
  createEntryFormSchema,
  getChangedValues,
  getFormValues,
  MAX_FIELD_LENGTH,
} from './entryForm';

function getIssues(values, storedValues = null) {
  const result = createEntryFormSchema(storedValues).safeParse(values);
  return result.error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? [];
}

const newCard = { ...createBlankFormValues('card'), title: 'Card', number: '4242 4242 4242 4242' };

describe('validation', () => {
  test.each([
    ['title', '  '],
    ['number', ''],
    ['number', '4242 4242 424x'],
    ['expiryMonth', '0'],
    ['expiryMonth', '13'],
    ['expiryYear', '203'],
    ['securityCode', '12'],
    ['securityCode', '12345'],
  ])('rejects the %s %j', (name, text) => {
    expect(getIssues({ ...newCard, [name]: text })).toEqual([[name, name]]);
  });

  test('accepts a card number that fails the Luhn check', () => {
    expect(getIssues({ ...newCard, number: '4242424242424241' })).toEqual([]);
  });

  test('accepts a login that has only a title', () => {
    expect(getIssues({ ...createBlankFormValues('login'), title: 'Router' })).toEqual([]);
  });

  test('rejects a value above the length limit', () => {
    const text = 'x'.repeat(MAX_FIELD_LENGTH + 1);
    expect(
      getIssues({ ...newCard, holder: text, customFields: [{ name: '', value: text, isHidden: true }] }),
    ).toEqual([
      ['holder', 'tooLong'],
      ['customFields.0.value', 'tooLong'],
    ]);
  });

  test('validates a stored value once it is changed', () => {
    const storedValues = getFormValues(createCard({ securityCode: 'n/a' }));
    expect(getIssues({ ...storedValues, securityCode: 'n/b' }, storedValues)).toEqual([
      ['securityCode', 'securityCode'],
    ]);
  });
});

describe('applyChanges', () => {
  test('normalizes typed card values', () => {
    const changes = {
      number: '5555-5555-5555-4444',
      expiryMonth: '٣',
      expiryYear: '31',
      securityCode: ' 012 ',
    };
    expect(applyChanges(createCard(), changes, 0)).toMatchObject({
      number: '5555555555554444',
      brand: 'Mastercard',
      expiryMonth: 3,
      expiryYear: 2031,
      securityCode: '012',
    });
  });

  test('keeps the whitespace of a password', () => {
    expect(applyChanges(createLogin(), { password: ' a b ' }, 0).password).toBe(' a b ');
  });

  test.each(['new', ''])('moves the old password to the history when it becomes %j', (password) => {
    const login = applyChanges(createLogin({ password: 'old' }), { password }, 42);
    expect(login.passwordHistory).toEqual([{ password: 'old', replacedAt: 42 }]);
  });

  test('clears nullable values', () => {
    const login = createLogin({ categoryId: 'work', otpAccountId: 'account' });
    const changes = { categoryId: null, otpAccountId: null };
    expect(applyChanges(login, changes, 0)).toMatchObject(changes);
  });

  test('drops a custom field that was left blank', () => {
    const field = { name: '', value: '7302', isHidden: true };
    const customFields = [field, { name: '', value: '', isHidden: false }];
    expect(applyChanges(createLogin(), { customFields }, 0).customFields).toEqual([field]);
  });
});

test('form values exclude the password history', () => {
  const login = createLogin({ passwordHistory: [{ password: 'former secret', replacedAt: 1 }] });
  expect(JSON.stringify(getFormValues(login))).not.toContain('former secret');
});

test('editing the notes of any imported entry is valid and alters nothing else', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', ' padded ', 'two\nlines', '4242 4242', 'x'.repeat(MAX_FIELD_LENGTH + 1)),
  );
  const common = {
    title: text,
    customFields: fc.array(fc.record({ name: text, value: text, isHidden: fc.boolean() })),
  };
  const entries = fc.oneof(
    fc.record({ ...common, username: text, password: text, url: text }).map(createLogin),
    fc.record({ ...common, fullName: text, documentNumber: text, issuer: text }).map(createIdentity),
    fc
      .record({
        ...common,
        holder: text,
        number: text,
        securityCode: text,
        brand: text,
        expiryMonth: fc.option(fc.integer({ min: 1, max: 12 })),
        expiryYear: fc.option(fc.integer({ min: 1000, max: 9999 })),
      })
      .map(createCard),
  );
  fc.assert(
    fc.property(entries, (entry) => {
      const storedValues = getFormValues(entry);
      const values = createEntryFormSchema(storedValues).parse({ ...storedValues, notes: 'edited' });
      expect(applyChanges(entry, getChangedValues(values, storedValues), 0)).toEqual({
        ...entry,
        notes: 'edited',
      });
    }),
  );
});
