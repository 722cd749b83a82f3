import { createCard, createIdentity, createLogin } from '../../../test/records';
import { entryType } from './entry';

const SECRET = 'planted-secret';

test.each([
  createLogin({
    password: SECRET,
    url: `https://user:${SECRET}@example.com/${SECRET}?token=${SECRET}`,
    passwordHistory: [{ password: SECRET, replacedAt: 1 }],
    notes: SECRET,
    customFields: [{ name: 'PIN', value: SECRET, isHidden: true }],
  }),
  createCard({ number: SECRET, securityCode: SECRET }),
  createIdentity({ documentNumber: SECRET }),
])('the summary of a $type holds no secret', (entry) => {
  expect(JSON.stringify(entryType.summarize(entry))).not.toContain(SECRET.slice(-4));
});

test.each([
  [{}, 'password'],
  [{ password: '' }, 'username'],
  [{ password: '', username: '' }, undefined],
])('the primary field of a login with %j is %s', (overrides, expected) => {
  expect(entryType.summarize(createLogin(overrides)).primaryField).toBe(expected);
});
