import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** Stands for the free space on Android's Java heap. */
const HEAP_BYTE_COUNT = 8_000_000;

class FileSystemEntry {
  protected readonly path: string;
  readonly name: string;

  constructor(uri: string) {
    // Android parses the string with java.net.URI.
    if (/[ [\]^|]/.test(uri)) throw new Error(`Illegal character in uri ${uri}`);
    this.path = fileURLToPath(uri);
    this.name = path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

function encodeFileUri(filePath: string): string {
  return `file://${filePath.split(path.sep).map(encodeURIComponent).join('/')}`;
}

class Directory extends FileSystemEntry {
  create({ intermediates = false, idempotent = false }) {
    if (this.exists && !idempotent) throw new Error(`Directory ${this.path} already exists`);
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list(): FileSystemEntry[] {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
      const uri = encodeFileUri(path.join(this.path, entry.name));
      return entry.isDirectory() ? new Directory(uri) : new File(uri);
    });
  }
}

class File extends FileSystemEntry {
  get size() {
    return fs.statSync(this.path).size;
  }

  get parentDirectory() {
    return new Directory(encodeFileUri(path.dirname(this.path)));
  }

  create({ intermediates = false }) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  copy(destination: File) {
    return fs.promises.copyFile(this.path, destination.path);
  }

  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(byteCount: number) {
        if (byteCount > HEAP_BYTE_COUNT)
          throw new Error(`Failed to allocate byteCount ${byteCount}`);
        const bytes = new Uint8Array(byteCount);
        const readByteCount = fs.readSync(descriptor, bytes, 0, byteCount, this.offset);
        this.offset += readByteCount;
        return bytes.slice(0, readByteCount);
      },
      writeBytes(bytes: Uint8Array) {
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

/** The part of expo-file-system that the app uses, on a real directory. */
export function createFakeExpoFileSystem(rootDirectory: string) {
  const rootUri = pathToFileURL(rootDirectory).href;
  return {
    Directory,
    File,
    FileMode: { ReadOnly: 'r', ReadWrite: 'r+' },
    Paths: { document: { uri: `${rootUri}/Documents/` }, cache: { uri: `${rootUri}/Caches/` } },
  };
}
