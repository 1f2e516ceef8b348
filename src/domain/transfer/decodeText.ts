import { ImportError } from './ImportError';
import { finishChunk, type TaskOptions } from './task';

// On Hermes, TextDecoder is Expo's, and runs in JavaScript.
const CHUNK_BYTE_COUNT = 256 * 1024;

function decodeChunk(
  decoder: TextDecoder,
  bytes: Uint8Array,
  isLastChunk: boolean,
): string {
  try {
    return decoder.decode(bytes, { stream: !isLastChunk });
  } catch {
    throw new ImportError({ kind: 'notUtf8' });
  }
}

export async function decodeText(
  bytes: Uint8Array,
  task: TaskOptions,
): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = Math.min(start + CHUNK_BYTE_COUNT, bytes.length);
    const isLastChunk = end === bytes.length;
    const chunk = decodeChunk(decoder, bytes.subarray(start, end), isLastChunk);
    // Binary data and UTF-16 can be valid UTF-8, but text has no NUL.
    if (chunk.includes('\0')) throw new ImportError({ kind: 'notUtf8' });
    text += chunk;
    await finishChunk(task, end / bytes.length);
  }
  return text;
}
