import { FileMode, type File } from 'expo-file-system';

// Android passes the bytes through the Java heap, which is too small for a whole backup.
export const FILE_CHUNK_BYTE_COUNT = 16 * 1024 * 1024;

/** Passes consecutive chunks of the local `file` to `processChunk`. */
export async function readFileChunks(
  file: File,
  processChunk: (chunk: Uint8Array, offset: number) => void | Promise<void>,
): Promise<void> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < file.size; offset += FILE_CHUNK_BYTE_COUNT) {
      await processChunk(await handle.readBytes(FILE_CHUNK_BYTE_COUNT), offset);
    }
  } finally {
    handle.close();
  }
}
