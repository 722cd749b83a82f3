import { createCryptoStandIn } from '../dev/standIns/crypto';
import { createMemoryHardKdfStandIn } from '../dev/standIns/memoryHardKdf';
import { encodeUtf8 } from '../src/core/crypto/bytes';
import { InputFile } from '../src/core/import/inputFile';
import { parseFile } from '../src/core/import/parseFile';

const crypto = createCryptoStandIn();

/** Runs the app's detection and parsing on `content`, which is text or bytes. */
export function parseContent(fileName, content, context = {}) {
  const file = new InputFile(fileName, typeof content === 'string' ? encodeUtf8(content) : content, crypto);
  return parseFile(file, {
    crypto,
    memoryHardKdf: createMemoryHardKdfStandIn(),
    password: null,
    columnAssignment: null,
    yieldIfDue: async () => undefined,
    claimPickedFile: () => null,
    ...context,
  });
}

/** Like `parseContent`, but returns the items and throws a refusal. */
export async function parseItems(fileName, content, context = {}) {
  const result = await parseContent(fileName, content, context);
  if (result.error) throw result.error;
  return result.items;
}
