/** An in-memory expo-file-system with the failure modes of the native one. */
export const existingUris = new Set();
export const fileHandle = { size: 3, readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() };
export const openFile = jest.fn();

export const Paths = { document: 'file:///App%20Data/Documents', cache: 'file:///cache' };
export const FileMode = { ReadOnly: 'r', Truncate: 'wt' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return existingUris.has(this.uri);
  }

  create({ idempotent = false, overwrite = false } = {}) {
    if (this.exists && !idempotent && !overwrite) throw new Error('already exists');
    existingUris.add(this.uri);
  }

  delete() {
    if (!existingUris.delete(this.uri)) throw new Error('does not exist');
  }
}

export class File extends Entry {
  size = fileHandle.size;

  open(mode) {
    if (!this.exists) throw new Error('does not exist');
    openFile(this.uri, mode);
    return fileHandle;
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  list() {
    if (!this.exists) throw new Error('does not exist');
    return [...existingUris].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }

  createFile(name, mimeType) {
    return new File(this, mimeType === 'application/octet-stream' ? name : `${name}.txt`);
  }
}
