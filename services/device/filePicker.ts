import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { PermissionDeniedError, type FilePicker, type PickedFile } from '../files/FilePicker';

// `shrinkPhoto` compresses the photo, so the picker must not compress it first.
const IMAGE_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

// Both pickers declare the size as optional, so it is read from the copy.
function describeFile(uri: string, mimeType: string, name?: string): PickedFile {
  const file = new File(uri);
  return { uri, mimeType, name: name ?? file.name, byteCount: file.size };
}

function toPickedPhoto({ assets }: ImagePickerResult): PickedFile | null {
  const asset = assets?.[0];
  return asset ? describeFile(asset.uri, asset.mimeType ?? 'image/jpeg') : null;
}

function isPermissionRejection(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

export const deviceFilePicker: FilePicker = {
  async takePhoto() {
    const { granted, status } = await requestCameraPermissionsAsync();
    if (!granted) throw new PermissionDeniedError(`The camera permission has status ${status}`);
    try {
      return toPickedPhoto(await launchCameraAsync(IMAGE_OPTIONS));
    } catch (error) {
      // On Android 7 to 9, launchCameraAsync itself requests a second permission.
      if (isPermissionRejection(error)) throw new PermissionDeniedError('WRITE_EXTERNAL_STORAGE was denied');
      throw error;
    }
  },
  // The system photo picker runs in another process and needs no permission.
  pickPhoto: async () => toPickedPhoto(await launchImageLibraryAsync(IMAGE_OPTIONS)),
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? describeFile(asset.uri, asset.mimeType ?? 'application/octet-stream', asset.name) : null;
  },
  async recoverPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedPhoto(result) : null;
  },
};
