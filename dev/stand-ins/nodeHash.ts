import { createHash } from 'node:crypto';

export async function hashBytesWithNode(bytes: Uint8Array): Promise<string> {
  return createHash('sha256').update(bytes).digest('hex');
}
