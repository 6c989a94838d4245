import { buf as calculateCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import { concatenateBytes } from '@/utils/bytes';
import { yieldAfterTimeSlice } from '@/utils/processInChunks';

import type { BackupServices } from './BackupServices';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_ENTRY_NAME,
  MANIFEST_HASH_ENTRY_NAME,
  type Manifest,
} from './manifest';

// The CRC is calculated in JavaScript, so the size of a slice determines how long the thread is blocked.
const SLICE_BYTE_COUNT = 256 * 1024;

/** Streams an uncompressed ZIP archive to an empty temporary file, so that only one entry is in memory. */
export class ArchiveWriter {
  private readonly sha256: Manifest['sha256'] = {};
  private readonly unwrittenChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.unwrittenChunks.push(chunk);
  });

  constructor(
    private readonly services: BackupServices,
    private readonly temporaryUri: string,
  ) {}

  async addEntry(entryName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    this.sha256[entryName] = await this.services.hashBytes(bytes);
    await this.writeEntry(entryName, bytes);
  }

  /** Writes the manifest and the central directory. */
  async finishArchive(details: Pick<Manifest, 'createdAt' | 'rowCounts'>): Promise<void> {
    const manifest: Manifest = {
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      ...details,
      sha256: this.sha256,
    };
    const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest, null, 2));
    const manifestHash = await this.services.hashBytes(manifestBytes);
    await this.writeEntry(MANIFEST_ENTRY_NAME, manifestBytes);
    await this.writeEntry(MANIFEST_HASH_ENTRY_NAME, new TextEncoder().encode(manifestHash));
    this.zip.end();
    await this.flushChunks();
  }

  private async writeEntry(entryName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    // Without a JIT, the byte-wise CRC of fflate's ZipPassThrough takes most of a backup's time.
    const entry: ZipInputFile = { filename: entryName, size: bytes.length, crc: 0, compression: 0 };
    this.zip.add(entry);
    for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
      const slice = bytes.subarray(offset, offset + SLICE_BYTE_COUNT);
      entry.crc = calculateCrc32(slice, entry.crc);
      entry.ondata?.(null, slice, false);
      await this.flushChunks();
      await yieldAfterTimeSlice();
    }
    entry.ondata?.(null, new Uint8Array(), true);
  }

  private flushChunks(): Promise<void> {
    const bytes = concatenateBytes(this.unwrittenChunks.splice(0));
    return this.services.fileStore.appendToTemporaryFile(this.temporaryUri, bytes);
  }
}
