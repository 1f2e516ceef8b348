import { createStore, type StoreApi } from 'zustand';

import type { DateOrder } from '../../domain/transfer/dateCells';
import {
  ImportError,
  type ImportRefusal,
} from '../../domain/transfer/ImportError';
import type { ImportPlan } from '../../domain/transfer/importPlan';
import {
  type ImportSource,
  readImportFile,
} from '../../domain/transfer/readImportFile';
import { createSubtask, type TaskOptions } from '../../domain/transfer/task';
import type { FileAccess, PickedFile } from '../../platform/types';
import type { ImportActions, WriteOutcome } from './importActions';

export type ImportPreview = {
  fileName: string | null;
  source: ImportSource;
  plan: ImportPlan;
  /** The order that `plan` uses for `source.dateQuestion`. */
  dateOrder: DateOrder;
  isDateOrderConfirmed: boolean;
};

export type WriteAction = 'write' | 'undo';

export type ImportState =
  | { step: 'idle' }
  | { step: 'working'; action: 'read' | WriteAction; progress: number }
  | { step: 'refused'; refusal: ImportRefusal }
  | ({ step: 'preview' } & ImportPreview)
  | { step: 'imported'; plan: ImportPlan }
  | {
      step: 'failed';
      action: WriteAction;
      outcome: Exclude<WriteOutcome, 'saved'>;
      plan: ImportPlan;
    };

type ChooseOptions = {
  defaultDateOrder: DateOrder;
  /** Called when there is a state to show, so not if the user cancels. */
  onStart?: () => void;
};

/** One import at a time, from the file picker to its result. */
export type ImportStore = StoreApi<ImportState> & {
  chooseFile: (files: FileAccess, options: ChooseOptions) => Promise<void>;
  confirmDateOrder: (dateOrder: DateOrder) => Promise<void>;
  /** Resolves to null if the current step has no plan. */
  runAction: (action: WriteAction) => Promise<WriteOutcome | null>;
  /** Aborts reading. A write or an undo continues to its end. */
  closeImport: () => void;
};

function createRefusedState(error: unknown): ImportState {
  const refusal: ImportRefusal =
    error instanceof ImportError ? error.refusal : { kind: 'readFailed' };
  return { step: 'refused', refusal };
}

export function createImportStore(actions: ImportActions): ImportStore {
  const store = createStore<ImportState>(() => ({ step: 'idle' }));
  let controller = new AbortController();
  let isChoosingFile = false;

  /** Shows the progress and the result of `work`, until the import is closed. */
  async function runWork(
    action: 'read' | WriteAction,
    work: (task: TaskOptions) => Promise<ImportState>,
  ): Promise<void> {
    const { signal } = controller;
    function showState(state: ImportState): void {
      if (!signal.aborted) store.setState(state, true);
    }
    const onProgress = (progress: number): void =>
      showState({ step: 'working', action, progress });
    onProgress(0);
    showState(await work({ signal, onProgress }).catch(createRefusedState));
  }

  async function createPreview(
    input: Omit<ImportPreview, 'plan'>,
    task: TaskOptions,
  ): Promise<ImportState> {
    const { source, dateOrder } = input;
    const plan = await actions.createPlan(source, { ...task, dateOrder });
    return { ...input, step: 'preview', plan };
  }

  function readFile(file: PickedFile, dateOrder: DateOrder): Promise<void> {
    return runWork('read', async task => {
      const source = await readImportFile(file, createSubtask(task, 0, 0.5));
      return createPreview(
        { fileName: file.name, source, dateOrder, isDateOrderConfirmed: false },
        createSubtask(task, 0.5, 1),
      );
    });
  }

  async function chooseFile(
    files: FileAccess,
    { defaultDateOrder, onStart }: ChooseOptions,
  ): Promise<void> {
    if (isChoosingFile) return;
    isChoosingFile = true;
    try {
      await files.openFile(file => {
        onStart?.();
        return readFile(file, defaultDateOrder);
      });
    } catch (error) {
      store.setState(createRefusedState(error), true);
      onStart?.();
    } finally {
      isChoosingFile = false;
    }
  }

  async function confirmDateOrder(dateOrder: DateOrder): Promise<void> {
    const state = store.getState();
    if (state.step !== 'preview') return;
    const preview = { ...state, dateOrder, isDateOrderConfirmed: true };
    if (dateOrder === state.dateOrder) store.setState(preview, true);
    else await runWork('read', task => createPreview(preview, task));
  }

  async function runAction(action: WriteAction): Promise<WriteOutcome | null> {
    const state = store.getState();
    if (!('plan' in state)) return null;
    const { plan } = state;
    const writeChanges =
      action === 'write' ? actions.writePlan : actions.undoPlan;
    let outcome: WriteOutcome | null = null;
    await runWork(action, async task => {
      outcome = await writeChanges(plan, task);
      if (outcome !== 'saved') return { step: 'failed', action, outcome, plan };
      return action === 'write' ? { step: 'imported', plan } : { step: 'idle' };
    });
    return outcome;
  }

  function closeImport(): void {
    controller.abort();
    controller = new AbortController();
    store.setState({ step: 'idle' }, true);
  }

  return { ...store, chooseFile, confirmDateOrder, runAction, closeImport };
}
