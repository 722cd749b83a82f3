import { populateSampleVault } from '../../dev/sampleVault';
import { setUpStoredVault } from './storedVault';

// The sample pictures are drawn on a browser canvas.
jest.mock('../../dev/sampleVault/landscape', () => ({
  drawLandscape: async () => ({ mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) }),
}));

export function setUpSampleVault() {
  return setUpStoredVault(populateSampleVault);
}
