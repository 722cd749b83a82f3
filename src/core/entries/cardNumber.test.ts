import fc from 'fast-check';

import {
  detectCardBrand,
  formatCardNumber,
  hasValidLuhnChecksum,
  isCardNumber,
  maskCardNumber,
  normalizeCardNumber,
} from './cardNumber';

const cardNumbers = fc.stringMatching(/^[0-9]{12,19}$/);

test.each([
  ' 4242 4242 4242 4242\n',
  '4242-4242-4242-4242',
  '4242\u00a04242\u20114242.4242',
  '\u202a4242424242424242\u202c',
  '٤٢٤٢ ۴۲۴۲ ४२४२ ４２４２',
])('normalizes %j', (text) => {
  expect(normalizeCardNumber(text)).toBe('4242424242424242');
});

test('leaves text that is not a number unchanged', () => {
  expect(normalizeCardNumber('see the blue wallet')).toBe('see the blue wallet');
});

test.each([
  [11, false],
  [12, true],
  [19, true],
  [20, false],
])('isCardNumber of %i digits is %s', (digitCount, expected) => {
  expect(isCardNumber('4'.repeat(digitCount))).toBe(expected);
});

test.each([
  ['4242424242424242', 'Visa'],
  ['5555555555554444', 'Mastercard'],
  ['2223003122003222', 'Mastercard'],
  ['378282246310005', 'American Express'],
  ['6011111111111117', 'Discover'],
  ['36227206271667', 'Diners Club'],
  ['3566002020360505', 'JCB'],
  ['6200000000000005', 'UnionPay'],
  ['2200000000000004', 'Mir'],
])('%s is a valid %s number', (number, expectedBrand) => {
  expect(detectCardBrand(number)).toBe(expectedBrand);
  expect(hasValidLuhnChecksum(number)).toBe(true);
});

test('detects no brand for an unknown prefix', () => {
  expect(detectCardBrand('9999999999999995')).toBe('');
});

test('exactly one check digit satisfies the Luhn checksum', () => {
  fc.assert(
    fc.property(cardNumbers, (prefix) => {
      expect([...'0123456789'].filter((digit) => hasValidLuhnChecksum(prefix + digit))).toHaveLength(1);
    }),
  );
});

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
])('formats %s as %s', (number, expected) => {
  expect(formatCardNumber(number)).toBe(expected);
});

test('normalizing reverses formatting', () => {
  fc.assert(fc.property(cardNumbers, (number) => normalizeCardNumber(formatCardNumber(number)) === number));
});

test('masks all of a value that is too short to be a card number', () => {
  expect(maskCardNumber('7302')).toBe('•••• •••• •••• ••••');
});
