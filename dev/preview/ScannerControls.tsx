import { useState } from 'react';

import { scanBrowserImage } from './browserScanner';
import type { PreviewProps } from './previewProps';

const SAMPLE_LINK = 'otpauth://totp/GitLab:me@example.com?secret=JBSWY3DPEHPK3PXP&issuer=GitLab';

export function ScannerControls({ standIns: { scanner } }: PreviewProps) {
  const [hasFailed, setHasFailed] = useState(false);

  async function presentImage() {
    const texts = await scanBrowserImage().catch(() => []);
    setHasFailed(texts?.length === 0);
    texts?.forEach(scanner.presentCode);
  }

  return (
    <fieldset>
      <legend>Camera</legend>
      <button onClick={() => void presentImage()}>Hold up a QR image</button>
      <button onClick={() => scanner.presentCode(SAMPLE_LINK)}>Hold up a sample code</button>
      <label>
        <input
          type="checkbox"
          onChange={(event) => Object.assign(scanner, { isCameraAllowed: !event.target.checked })}
        />
        Camera denied
      </label>
      {hasFailed && <output>No QR code in that image</output>}
    </fieldset>
  );
}
