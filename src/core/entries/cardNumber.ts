/** Arabic-Indic, Persian, Devanagari and full-width digits, which the keypads of those languages produce. */
const LOCALIZED_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g;
const ZERO_CODE_POINTS = [0xff10, 0x0966, 0x06f0, 0x0660];
/** Spaces, dots, dashes and the invisible direction marks that come with pasted text. */
const SEPARATOR_PATTERN = /[\s.\-\u2010-\u2015\u200b-\u200f\u202a-\u202e]/g;

/** The first match wins. */
const BRAND_PREFIXES: readonly (readonly [brand: string, pattern: RegExp])[] = [
  ['Visa', /^4/],
  ['Mir', /^220[0-4]/],
  ['Mastercard', /^(5[1-5]|222[1-9]|22[3-9]|2[3-6]|27[01]|2720)/],
  ['American Express', /^3[47]/],
  ['Diners Club', /^3(0[0-5]|[689])/],
  ['JCB', /^35(2[89]|[3-8])/],
  ['Discover', /^(6011|64[4-9]|65)/],
  ['UnionPay', /^62/],
  ['Maestro', /^(5018|5020|5038|5893|6304|6759|676[1-3])/],
];

/** Trims `text` and converts its digits to ASCII. */
export function normalizeDigits(text: string): string {
  return text.trim().replace(LOCALIZED_DIGIT_PATTERN, (digit) => {
    const codePoint = digit.charCodeAt(0);
    return String(codePoint - (ZERO_CODE_POINTS.find((zero) => zero <= codePoint) ?? 0));
  });
}

/** Returns the digits of a typed or pasted number. Text that is not a number is returned unchanged. */
export function normalizeCardNumber(text: string): string {
  const digits = normalizeDigits(text).replace(SEPARATOR_PATTERN, '');
  return /^\d*$/.test(digits) ? digits : text;
}

/** Returns a display name such as "Visa", or an empty string when the prefix is unknown. */
export function detectCardBrand(cardNumber: string): string {
  const digits = normalizeCardNumber(cardNumber);
  return BRAND_PREFIXES.find(([, pattern]) => pattern.test(digits))?.[0] ?? '';
}

/** True for 12 to 19 digits, whatever their checksum. */
export function isCardNumber(text: string): boolean {
  return /^\d{12,19}$/.test(normalizeCardNumber(text));
}

export function hasValidLuhnChecksum(cardNumber: string): boolean {
  const checksum = [...normalizeCardNumber(cardNumber)].reverse().reduce((sum, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (value > 9 ? value - 9 : value);
  }, 0);
  return checksum % 10 === 0;
}

/** Groups the digits as cards print them: 4-6-5 or 4-6-4 for 15 or 14 digits, otherwise in fours. */
export function formatCardNumber(cardNumber: string): string {
  if (!/^\d+$/.test(cardNumber)) return cardNumber;
  const groups = /^(\d{4})(\d{6})(\d{4,5})$/.exec(cardNumber)?.slice(1) ?? cardNumber.match(/\d{1,4}/g);
  return groups?.join(' ') ?? '';
}

/** The four digits that may be shown unmasked. Empty for an imported value that is not a whole card number. */
export function getLastCardDigits(cardNumber: string): string {
  return isCardNumber(cardNumber) ? normalizeCardNumber(cardNumber).slice(-4) : '';
}

export function maskCardNumber(cardNumber: string): string {
  return `•••• •••• •••• ${getLastCardDigits(cardNumber) || '••••'}`;
}
