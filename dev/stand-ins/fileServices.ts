import { getStoredPhotoSize, PHOTO_JPEG_QUALITY } from '@/domain/document';
import { PermissionDeniedError, type PickedFile } from '@/services/files/FilePicker';
import type { FileServices } from '@/services/files/FileServices';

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

async function downloadTemporaryFile(temporaryUri: string): Promise<void> {
  const { name } = getTemporaryFile(temporaryUri);
  Object.assign(document.createElement('a'), { href: temporaryUri, download: name }).click();
  reportStandInAction(`Shared ${name}`);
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
    shareTemporaryFile: downloadTemporaryFile,
    async saveToPickedDirectory(fileName, _mimeType, bytes) {
      await downloadTemporaryFile(await browserFileStore.createTemporaryFile(fileName, bytes));
      reportStandInAction(`Saved ${fileName} to the picked directory`);
      return true;
    },
    PdfView: BrowserPdfView,
    async openFileExternally(_uri, mimeType) {
      reportStandInAction(`Opened the ${mimeType} file in another app`);
      return true;
    },
    openAppSettings: async () => reportStandInAction('Opened the system settings'),
  };
}
