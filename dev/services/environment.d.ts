declare module '*.wasm' {
  const url: string;
  export default url;
}

// TypeScript declares these in its WebWorker library, which conflicts with its DOM library.
interface FileSystemSyncAccessHandle {
  read(bytes: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  getSize(): number;
  close(): void;
}

interface FileSystemFileHandle {
  createSyncAccessHandle(options: {
    mode: 'readwrite-unsafe';
  }): Promise<FileSystemSyncAccessHandle>;
}
