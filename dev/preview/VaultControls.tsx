import { clear } from 'idb-keyval';
import { useState } from 'react';
import { useStore } from 'zustand';

import { populateSampleVault, SAMPLE_PASSWORD } from '../sampleVault';
import type { PreviewProps } from './previewProps';

export function VaultControls({ session, standIns }: PreviewProps) {
  const status = useStore(session.state, (state) => state.status);
  const [isLoading, setIsLoading] = useState(false);

  async function loadSampleVault() {
    setIsLoading(true);
    await session.createVault(SAMPLE_PASSWORD, (vault) => populateSampleVault(vault, standIns));
    setIsLoading(false);
  }

  async function eraseDevice() {
    await clear();
    location.assign('/');
  }

  return (
    <fieldset>
      <legend>Vault</legend>
      <button disabled={status !== 'setup' || isLoading} onClick={() => void loadSampleVault()}>
        Load sample vault
      </button>
      <button onClick={() => void eraseDevice()}>Erase preview data</button>
      <output>Sample password: {SAMPLE_PASSWORD}</output>
    </fieldset>
  );
}
