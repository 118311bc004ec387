import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { FileSource, FileStore } from '../backends';

/** Returns null when the user cancels. Any type can be picked, since cloud drives label a zip in many ways. */
export async function pickBackupFile(files: FileStore): Promise<FileSource | null> {
  // Android's picker would copy gigabytes on the main thread.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'android', base64: false });
  return assets?.[0] ? files.openPickedFile(assets[0].uri) : null;
}
