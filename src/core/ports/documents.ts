export interface PickedDocument {
  /** A temporary copy, which the caller deletes after use. */
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface PickedDirectory {
  uri: string;
  name: string;
}

/** A user-chosen directory whose grant survives a restart. */
export interface GrantedDirectoryPort {
  /** Resolves to null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Creates an empty file and returns a URI that `FileSystemPort` can write, read and delete. */
  createFile(directoryUri: string, fileName: string): Promise<string>;
}

/** Every method opens system UI; call it inside `AutoLock.runWithSystemUi`. */
export interface DocumentsPort {
  /** Resolves to an empty list when the user cancels. */
  pickDocuments(options: { allowsMultiple: boolean }): Promise<PickedDocument[]>;
  /** Resolves identically whether the user saved the file or cancelled. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Null on iOS, where directory grants end at restart. */
  grantedDirectories: GrantedDirectoryPort | null;
}
