import { createTestVault, restartTestVault } from '../../../test/testVault';
import { GeneratorPreferences } from './generatorPreferences';

test('saved options survive a restart', async () => {
  const { vault, ports } = await createTestVault();
  const preferences = vault.getService(GeneratorPreferences);
  await preferences.saveOptions({ ...preferences.getOptions(), length: 33 });
  const restarted = await restartTestVault(ports);
  expect(restarted.vault.getService(GeneratorPreferences).getOptions().length).toBe(33);
});
