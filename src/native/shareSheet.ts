import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../services/system';
import { convertPathToUri } from './fileUri';

export function createShareSheet(): ShareSheet {
  return { shareFile: (path, mimeType) => shareAsync(convertPathToUri(path, Paths), { mimeType }) };
}
