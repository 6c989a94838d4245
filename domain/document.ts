import { z } from 'zod';

import { nameSchema } from './fieldSchemas';

export const DOCUMENT_CATEGORIES = ['card', 'photo', 'quote', 'other'] as const;
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

export const PDF_MIME_TYPE = 'application/pdf';

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif', 'image/webp', 'image/avif'];
// JPEG compression would blur their text and drop their transparency, so these are stored unchanged.
const GRAPHIC_MIME_TYPES = ['image/png', 'image/gif', 'image/svg+xml'];

// A business card that fills half the width of a 4:3 photo keeps over 300 dpi.
const MAX_PHOTO_PIXEL_COUNT = 4_000_000;
export const PHOTO_JPEG_QUALITY = 0.8;

export const documentSchema = z.object({
  title: nameSchema,
  category: z.enum(DOCUMENT_CATEGORIES),
  customerId: z.string().nullable(),
});

export type DocumentInput = z.output<typeof documentSchema>;

interface ImageSize {
  width: number;
  height: number;
}

export function isPhotoType(mimeType: string): boolean {
  return PHOTO_MIME_TYPES.includes(mimeType);
}

/** Returns whether the app can display `mimeType` as an image. */
export function isImageType(mimeType: string): boolean {
  return isPhotoType(mimeType) || GRAPHIC_MIME_TYPES.includes(mimeType);
}

/** Limits the pixel count instead of the longer side, so that a long receipt stays legible. */
export function getStoredPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, Math.sqrt(MAX_PHOTO_PIXEL_COUNT / (width * height)));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
