/** Validating this many notes takes well under 100 ms without a JIT. */
const CHUNK_SIZE = 1000;

/** Lets input and rendering run. React Native's `setImmediate` does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Yields between chunks, so `items` that fit in one chunk start no timer. */
export async function forEachChunk<Item>(
  items: readonly Item[],
  processChunk: (chunk: Item[], startIndex: number) => void | Promise<void>,
  chunkSize = CHUNK_SIZE,
): Promise<void> {
  for (let index = 0; index < items.length; index += chunkSize) {
    if (index > 0) await yieldToEventLoop();
    await processChunk(items.slice(index, index + chunkSize), index);
  }
}
