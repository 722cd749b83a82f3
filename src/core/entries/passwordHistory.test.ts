import { addToPasswordHistory, MAX_PASSWORD_HISTORY_LENGTH } from './passwordHistory';

const history = [{ password: 'first', replacedAt: 10 }];

test('orders the history by replacement time, newest first', () => {
  const result = addToPasswordHistory(addToPasswordHistory(history, 'third', 30), 'second', 20);
  expect(result.map(({ password }) => password)).toEqual(['third', 'second', 'first']);
});

test('ignores an empty password', () => {
  expect(addToPasswordHistory(history, '', 20)).toEqual(history);
});

test.each([
  [20, 20],
  [5, 10],
])('a password repeated at time %i is kept once, at time %i', (replacedAt, expectedTime) => {
  expect(addToPasswordHistory(history, 'first', replacedAt)).toEqual([
    { password: 'first', replacedAt: expectedTime },
  ]);
});

test('a full history keeps the added password even when the clock was set back', () => {
  const fullHistory = Array.from({ length: MAX_PASSWORD_HISTORY_LENGTH }, (_, index) => ({
    password: `old ${index}`,
    replacedAt: 1000 - index,
  }));
  const result = addToPasswordHistory(fullHistory, 'added', 0);
  expect(result).toHaveLength(MAX_PASSWORD_HISTORY_LENGTH);
  expect(result).toContainEqual({ password: 'added', replacedAt: 0 });
});
