import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getStoredPhotoSize, PHOTO_JPEG_QUALITY } from '@/domain/document';

import type { FileServices } from '../files/FileServices';

export const shrinkDevicePhoto: FileServices['shrinkPhoto'] = async (sourceUri) => {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The rendered image has its EXIF orientation applied, so its dimensions are the displayed ones.
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const resized = await context.resize(getStoredPhotoSize(original)).renderAsync();
    nativeObjects.push(resized);
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
    return { uri, byteCount: new File(uri).size };
  } finally {
    // A decoded photo occupies tens of megabytes until it is released or garbage-collected.
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
};
