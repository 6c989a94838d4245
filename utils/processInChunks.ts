/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets pending touches and renders run before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `processChunk` on consecutive slices of `items`, and yields to the event loop between them. */
export async function processInChunks<Item>(
  items: Item[],
  chunkSize: number,
  processChunk: (chunk: Item[]) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    if (startIndex > 0) await yieldToEventLoop();
    await processChunk(items.slice(startIndex, startIndex + chunkSize));
    onProgress?.(Math.min(1, (startIndex + chunkSize) / items.length));
  }
}
