const TIME_SLICE_MS = 16;

let sliceStartTime = 0;

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets pending touches and renders run before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Yields once the current time slice is used up. A timer can take a whole frame on a phone, so a loop of short
 * steps that yielded after each one would spend most of its time waiting.
 */
export async function yieldAfterTimeSlice(): Promise<void> {
  if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
  await yieldToEventLoop();
  sliceStartTime = performance.now();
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

/** Returns the listener of one phase, which spans `startFraction` to `endFraction` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressListener,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => onProgress(startFraction + fraction * (endFraction - startFraction));
}

/** Returns a function that adds completed items and reports their share of the sum of `itemCounts`. */
export function createProgressCounter(
  itemCounts: number[],
  onProgress: ProgressListener,
): (itemCount: number) => void {
  const totalCount = itemCounts.reduce((sum, itemCount) => sum + itemCount, 0);
  let completedCount = 0;
  return (itemCount) => {
    completedCount += itemCount;
    onProgress(completedCount < totalCount ? completedCount / totalCount : 1);
  };
}
