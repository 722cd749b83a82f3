import { clear } from 'idb-keyval';
import { useState } from 'react';
import { useStore } from 'zustand';

import { populateSampleVault, SAMPLE_PASSWORD } from '../sampleVault';
import { populateLargeVault } from '../sampleVault/largeVault';
import type { PreviewProps } from './previewProps';

export function VaultControls({ session, standIns }: PreviewProps) {
  const status = useStore(session.state, (state) => state.status);
  const [isLoading, setIsLoading] = useState(false);
  const canLoad = status === 'setup' && !isLoading;

  async function loadVault(populateVault: typeof populateSampleVault) {
    setIsLoading(true);
    await session.createVault(SAMPLE_PASSWORD, (vault) => populateVault(vault, standIns));
    setIsLoading(false);
  }

  async function eraseDevice() {
    await clear();
    location.assign('/');
  }

  return (
    <fieldset>
      <legend>Vault</legend>
      <button disabled={!canLoad} onClick={() => void loadVault(populateSampleVault)}>
        Load sample vault
      </button>
      <button disabled={!canLoad} onClick={() => void loadVault(populateLargeVault)}>
        Load large vault
      </button>
      <button onClick={() => void eraseDevice()}>Erase preview data</button>
      <output>Sample password: {SAMPLE_PASSWORD}</output>
    </fieldset>
  );
}
