import { REQUEST_TIMEOUT_MS } from '../constants/catalog';
import { CatalogError } from './CatalogError';

/**
 * Aborts `task` after `REQUEST_TIMEOUT_MS` or with `callerSignal`. On iOS,
 * axios's own timeout counts only idle time, so a slow response never ends.
 */
export async function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortTask = () => controller.abort();
  const timer = setTimeout(abortTask, REQUEST_TIMEOUT_MS);
  callerSignal?.addEventListener('abort', abortTask);
  try {
    return await task(controller.signal);
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !callerSignal?.aborted;
    throw hasTimedOut
      ? new CatalogError('timeout', `No result in ${REQUEST_TIMEOUT_MS} ms`)
      : error;
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortTask);
  }
}
