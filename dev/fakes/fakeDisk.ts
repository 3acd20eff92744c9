/** The contents of a fake device, shared by the fakes that read or write it. */
export class FakeDisk {
  /** The absolute path changes on a real phone when iOS updates the app. */
  documentsDirectoryUri = 'file:///documents';
  freeSpaceBytes = 32e9;
  private remainingWriteCount = Infinity;

  constructor(
    readonly values = new Map<string, string>(),
    /** Keyed by absolute URI. */
    readonly files = new Map<string, Uint8Array<ArrayBuffer>>(),
  ) {}

  /** Lets successfulWriteCount more writes succeed, and fails every later one. */
  failWrites(successfulWriteCount = 0): void {
    this.remainingWriteCount = successfulWriteCount;
  }

  allowWrites(): void {
    this.remainingWriteCount = Infinity;
  }

  /** Throws as a full disk does, according to failWrites. */
  beginWrite(): void {
    if (this.remainingWriteCount === 0) throw new Error('ENOSPC: no space left on device');
    this.remainingWriteCount -= 1;
  }

  writeFile(uri: string, bytes: Uint8Array<ArrayBuffer>): void {
    this.beginWrite();
    this.files.set(uri, bytes);
  }

  readFile(uri: string): Uint8Array<ArrayBuffer> {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`ENOENT: no such file ${uri}`);
    return bytes;
  }

  listFiles(directoryUri: string): string[] {
    return [...this.files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  deleteDirectory(directoryUri: string): void {
    for (const uri of this.listFiles(directoryUri)) this.files.delete(uri);
  }
}

export const CACHE_DIRECTORY_URI = 'file:///cache';
