import type { UnlockedVault } from '../session/unlockedVault';
import { getSetting, saveSetting } from '../storage/settings';
import { type GeneratorOptions, generatorOptionsSetting } from './options';

/** The generator's options. A change applies at once, without waiting for its write. */
export class GeneratorPreferences {
  private changedOptions: GeneratorOptions | null = null;

  constructor(private readonly vault: UnlockedVault) {}

  getOptions(): GeneratorOptions {
    return this.changedOptions ?? getSetting(this.vault.store, generatorOptionsSetting);
  }

  saveOptions(options: GeneratorOptions): Promise<void> {
    this.changedOptions = options;
    return saveSetting(this.vault.store, generatorOptionsSetting, options);
  }
}
