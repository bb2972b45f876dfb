import type { FilePath } from '../services/fileStore';

export interface RootDirectories {
  document: { uri: string };
  cache: { uri: string };
}

/** Expo's own encoding leaves `[`, `]`, `^` and `|` in the URI, and Android rejects them. */
export function convertPathToUri(path: FilePath, rootDirectories: RootDirectories): string {
  const [rootName, ...segments] = path.split('/');
  const root = rootName === 'documents' ? rootDirectories.document : rootDirectories.cache;
  return [root.uri.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
}
