import { createTestVault, restartTestVault } from '../../../test/testVault';
import { GeneratorHistory, MAX_COPIED_SECRET_COUNT } from './generatorHistory';

async function createHistory(values) {
  const { vault, ports } = await createTestVault();
  const history = vault.getService(GeneratorHistory);
  await Promise.all(values.map((value) => history.addSecret(value)));
  return { history, ports };
}

async function listValues(history) {
  return (await history.listSecrets()).map(({ value }) => value);
}

test('lists each secret once, newest first, after a restart', async () => {
  const { ports } = await createHistory(['first', 'second', 'first', 'third']);
  const { vault } = await restartTestVault(ports);
  expect(await listValues(vault.getService(GeneratorHistory))).toEqual(['third', 'first', 'second']);
});

test('drops the oldest secret above the limit', async () => {
  const values = Array.from({ length: MAX_COPIED_SECRET_COUNT + 1 }, (_, index) => `secret ${index}`);
  const { history } = await createHistory(values);
  expect(await listValues(history)).toEqual(values.slice(1).reverse());
});

test('clearing removes every secret', async () => {
  const { history } = await createHistory(['first']);
  await history.clearSecrets();
  expect(await listValues(history)).toEqual([]);
});
