import { forEachChunk, yieldToEventLoop } from '../chunks';

/** A row costs several times as much as a stored note. */
export const CHUNK_ROW_COUNT = 250;

export type TaskOptions = {
  /** Once it is aborted, the task rejects at the end of its current chunk. */
  signal?: AbortSignal;
  /** Receives values from 0 to 1 that never decrease. */
  onProgress?: (fraction: number) => void;
};

/** Maps a step's progress to the range from `start` to `end` of its task. */
export function createSubtask(
  { signal, onProgress }: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return {
    signal,
    onProgress: fraction => onProgress?.(start + fraction * (end - start)),
  };
}

function reportProgress(
  { signal, onProgress }: TaskOptions,
  fraction: number,
): void {
  // React Native's AbortSignal has no throwIfAborted.
  if (signal?.aborted) throw new Error('The task was aborted by its signal');
  onProgress?.(fraction);
}

/** Reports progress, then lets input and rendering run if work remains. */
export async function finishChunk(
  task: TaskOptions,
  fraction: number,
): Promise<void> {
  reportProgress(task, fraction);
  if (fraction < 1) await yieldToEventLoop();
}

export function forEachInChunks<Item>(
  items: readonly Item[],
  task: TaskOptions,
  processItem: (item: Item, index: number) => void,
): Promise<void> {
  function processChunk(chunk: Item[], startIndex: number): void {
    chunk.forEach((item, offset) => processItem(item, startIndex + offset));
    reportProgress(task, (startIndex + chunk.length) / items.length);
  }
  return forEachChunk(items, processChunk, CHUNK_ROW_COUNT);
}
