import type { Bytes } from '../ports/crypto';
import type { ByteSource, FileReader, FileSystemPort, FileWriter } from '../ports/fileSystem';

export async function withFileReader<TResult>(
  fileSystem: FileSystemPort,
  uri: string,
  operation: (reader: FileReader) => Promise<TResult>,
): Promise<TResult> {
  const reader = await fileSystem.openReader(uri);
  try {
    return await operation(reader);
  } finally {
    await reader.closeFile();
  }
}

/** Deletes the partial file when `operation` fails. */
export async function withFileWriter<TResult>(
  fileSystem: FileSystemPort,
  uri: string,
  operation: (writer: FileWriter) => Promise<TResult>,
): Promise<TResult> {
  const writer = await fileSystem.openWriter(uri);
  try {
    return await operation(writer).finally(() => writer.closeFile());
  } catch (error) {
    await fileSystem.deleteFile(uri);
    throw error;
  }
}

export function createMemorySource(bytes: Bytes): ByteSource {
  let offset = 0;
  return {
    async readBytes(length) {
      const chunk = bytes.subarray(offset, offset + length);
      offset += chunk.length;
      return chunk;
    },
  };
}
