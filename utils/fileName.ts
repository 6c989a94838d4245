const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;
// Characters that a file system reserves, or that Android's java.net.URI rejects in a path.
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|[\]^\p{Cc}]|^\./gu;
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;

/** Returns the lowercase extension with its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[0].toLowerCase() ?? '';
}

export function removeFileExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}

/** Returns a portable file name for `title` that ends in `extension`, a result of `getFileExtension`. */
export function buildFileName(title: string, extension: string): string {
  const baseName = getFileExtension(title) === extension ? removeFileExtension(title) || title : title;
  const safeCharacters = [...baseName.replace(UNSAFE_CHARACTER_PATTERN, '_')];
  return safeCharacters.slice(0, MAX_BASE_NAME_LENGTH).join('') + extension;
}
