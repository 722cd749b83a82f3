import { decodeWrappedBase64 } from '../base64';
import type { Importer } from '../importer';
import { ImportError } from '../importError';
import { findElement, getText, parseMarkup } from '../markup';
import { decodeUnsigned } from '../byteReader';
import { convertEntries } from './entries';
import { KEEPASS_SIGNATURE, parseHeader } from './header';
import { assertChecksum, decryptPayload } from './payload';
import { decryptProtectedValues } from './protectedValues';

export const keepassImporter: Importer = {
  format: 'keepass-kdbx',

  detectFile: ({ bytes }) => decodeUnsigned(bytes.subarray(0, 4)) === KEEPASS_SIGNATURE,

  async readItems({ bytes }, context) {
    const { crypto, yieldIfDue } = context;
    const header = parseHeader(bytes, crypto);
    const payload = await decryptPayload(header, bytes, context);
    const root = await parseMarkup(crypto.decodeUtf8(payload.xmlBytes), 'xml', yieldIfDue);
    const database = findElement(root, 'KeePassFile');
    if (!database) throw new ImportError('damaged', 'the KeePassFile element is missing');

    // In KDBX 3 only this hash covers the inner stream key, whose damage would garble every password.
    const headerHash = getText(database, 'Meta', 'HeaderHash');
    if (header.majorVersion === 3 && headerHash) {
      const actualHash = await crypto.computeDigest('SHA-256', header.bytes);
      assertChecksum(actualHash, decodeWrappedBase64(headerHash, crypto), 'the header');
    }
    await decryptProtectedValues(database, payload, context);
    return convertEntries(database, context);
  },
};
