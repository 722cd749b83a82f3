import { estimateStrength } from './strength';

test.each(['password', 'P@ssw0rd1', 'qwertyuiop'])(
  'scores the guessable password %s at most 1',
  async (password) => {
    expect(await estimateStrength(password)).toBeLessThanOrEqual(1);
  },
);

test.each(['tK7#vq2Rm!xW9pLd', 'gravel-mosaic-tundra-violin'])('scores %s 4', async (password) => {
  expect(await estimateStrength(password)).toBe(4);
});

test('scores a very long password by its prefix', async () => {
  expect(await estimateStrength(`${'a'.repeat(100_000)}tK7#vq2Rm!xW9pLd`)).toBe(0);
});
