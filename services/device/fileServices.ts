import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { formatHexadecimal } from '@/utils/bytes';

import { deviceFilePicker } from './filePicker';
import { deviceFileStore } from './fileStore';
import { IosPdfView } from './IosPdfView';
import { saveToPickedDirectory } from './saveToPickedDirectory';
import { shrinkDevicePhoto } from './shrinkPhoto';
import type { FileServices } from '../files/FileServices';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function shareTemporaryFile(temporaryUri: string, mimeType: string): Promise<void> {
  try {
    await shareAsync(temporaryUri, { mimeType });
  } finally {
    // On Android the receiving app may read the file after shareAsync resolves, so the next launch deletes it.
    if (Platform.OS === 'ios') await deviceFileStore.deleteTemporaryFile(temporaryUri);
  }
}

async function openFileExternally(uri: string, mimeType: string): Promise<boolean> {
  // iOS passes a file to another app only through the share sheet.
  if (Platform.OS === 'ios') return false;
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
    return true;
  } catch {
    return false;
  }
}

export function createDeviceFileServices(): FileServices {
  return {
    fileStore: deviceFileStore,
    filePicker: deviceFilePicker,
    shrinkPhoto: shrinkDevicePhoto,
    shareTemporaryFile,
    saveToPickedDirectory,
    hashBytes: async (bytes) => formatHexadecimal(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
    // Android's WebView cannot render a PDF.
    PdfView: Platform.OS === 'ios' ? IosPdfView : null,
    openFileExternally,
    openAppSettings: () => Linking.openSettings(),
  };
}
