import { getStoredPhotoSize, PHOTO_JPEG_QUALITY } from '@/domain/document';
import { PermissionDeniedError, type PickedFile } from '@/services/files/FilePicker';
import type { FileServices } from '@/services/files/FileServices';
import { formatHexadecimal } from '@/utils/bytes';

import { browserFileStore, getTemporaryFile, registerTemporaryFile } from './browserFileStore';
import { BrowserPdfView } from './BrowserPdfView';
import { reportStandInAction } from './standInLog';

function toPickedFile(file: File): PickedFile {
  const mimeType = file.type || 'application/octet-stream';
  return { uri: registerTemporaryFile(file), name: file.name, mimeType, byteCount: file.size };
}

function openFileDialog(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Setting `sessionStorage.cameraPermission` to `denied` previews the denied state. */
async function takePhoto(): Promise<PickedFile | null> {
  if (sessionStorage.getItem('cameraPermission') === 'denied') {
    throw new PermissionDeniedError('sessionStorage.cameraPermission is denied');
  }
  reportStandInAction('Opened the camera; choose an image as the photo');
  return openFileDialog('image/*');
}

async function shrinkPhoto(uri: string): Promise<PickedFile> {
  const bitmap = await createImageBitmap(getTemporaryFile(uri));
  const { width, height } = getStoredPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return toPickedFile(new File([blob], 'photo.jpg', { type: blob.type }));
}

/** Returns the file name. */
function downloadTemporaryFile(temporaryUri: string): string {
  const file = getTemporaryFile(temporaryUri);
  // As a URL, `temporaryUri` still has the content from before any append.
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  }).click();
  return file.name;
}

export function createPreviewFileServices(): FileServices {
  return {
    fileStore: browserFileStore,
    filePicker: {
      takePhoto,
      pickPhoto: () => openFileDialog('image/*'),
      pickFile: () => openFileDialog(''),
      recoverPendingPhoto: async () => null,
    },
    shrinkPhoto,
    async shareTemporaryFile(temporaryUri) {
      const fileName = downloadTemporaryFile(temporaryUri);
      reportStandInAction(`Shared ${fileName}`);
    },
    async saveToPickedDirectory(temporaryUri) {
      const fileName = downloadTemporaryFile(temporaryUri);
      await browserFileStore.deleteTemporaryFile(temporaryUri);
      reportStandInAction(`Saved ${fileName} to the picked directory`);
      return true;
    },
    hashBytes: async (bytes) => formatHexadecimal(await crypto.subtle.digest('SHA-256', bytes)),
    PdfView: BrowserPdfView,
    async openFileExternally(_uri, mimeType) {
      reportStandInAction(`Opened the ${mimeType} file in another app`);
      return true;
    },
    openAppSettings: async () => reportStandInAction('Opened the system settings'),
  };
}
