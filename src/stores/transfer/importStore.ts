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
export type TaskAction = 'read' | WriteAction;

type WriteResult = { outcome: WriteOutcome; plan: ImportPlan };

export type ImportFailure = {
  action: WriteAction;
  outcome: Exclude<WriteOutcome, 'saved'>;
  plan: ImportPlan;
};

export type ImportState =
  | { step: 'idle' }
  | { step: 'working'; action: TaskAction; progress: number }
  | { step: 'refused'; refusal: ImportRefusal }
  | ({ step: 'preview' } & ImportPreview)
  | { step: 'imported'; plan: ImportPlan }
  | ({ step: 'failed' } & ImportFailure);

type RunningTask = {
  task: TaskOptions;
  showState: (state: ImportState) => void;
};

type ChooseOptions = {
  defaultDateOrder: DateOrder;
  /** Called when there is a state to show, so not if the user cancels. */
  onStart: () => void;
};

/** One import at a time, from the file picker to its result. */
export type ImportStore = StoreApi<ImportState> & {
  chooseFile: (files: FileAccess, options: ChooseOptions) => Promise<void>;
  confirmDateOrder: (dateOrder: DateOrder) => Promise<void>;
  /** Resolves to null if the current step has no plan. */
  runAction: (action: WriteAction) => Promise<WriteResult | null>;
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
  let isPickerOpen = false;

  /** Shows the progress of a task. Its updates stop when the import closes. */
  function startTask(action: TaskAction): RunningTask {
    const { signal } = controller;
    function showState(state: ImportState): void {
      if (!signal.aborted) store.setState(state, true);
    }
    const onProgress = (progress: number): void =>
      showState({ step: 'working', action, progress });
    onProgress(0);
    return { task: { signal, onProgress }, showState };
  }

  async function createPreview(
    input: Omit<ImportPreview, 'plan'>,
    task: TaskOptions,
  ): Promise<ImportState> {
    const { source, dateOrder } = input;
    const plan = await actions.createPlan(source, { ...task, dateOrder });
    return { ...input, step: 'preview', plan };
  }

  async function readFile(
    file: PickedFile,
    dateOrder: DateOrder,
  ): Promise<void> {
    const { task, showState } = startTask('read');
    try {
      const source = await readImportFile(file, createSubtask(task, 0, 0.5));
      const input = {
        fileName: file.name,
        source,
        dateOrder,
        isDateOrderConfirmed: false,
      };
      showState(await createPreview(input, createSubtask(task, 0.5, 1)));
    } catch (error) {
      showState(createRefusedState(error));
    }
  }

  async function chooseFile(
    files: FileAccess,
    { defaultDateOrder, onStart }: ChooseOptions,
  ): Promise<void> {
    if (isPickerOpen) return;
    isPickerOpen = true;
    try {
      await files.openFile(file => {
        isPickerOpen = false;
        onStart();
        return readFile(file, defaultDateOrder);
      });
    } catch (error) {
      store.setState(createRefusedState(error), true);
      onStart();
    } finally {
      isPickerOpen = false;
    }
  }

  async function confirmDateOrder(dateOrder: DateOrder): Promise<void> {
    const state = store.getState();
    if (state.step !== 'preview') return;
    const preview = { ...state, dateOrder, isDateOrderConfirmed: true };
    if (dateOrder === state.dateOrder) return store.setState(preview, true);
    const { task, showState } = startTask('read');
    showState(await createPreview(preview, task).catch(createRefusedState));
  }

  async function runAction(action: WriteAction): Promise<WriteResult | null> {
    const state = store.getState();
    if (!('plan' in state)) return null;
    const { plan } = state;
    const { task, showState } = startTask(action);
    const outcome = await (action === 'write'
      ? actions.writePlan(plan, task)
      : actions.undoPlan(plan, task));
    if (outcome !== 'saved')
      showState({ step: 'failed', action, outcome, plan });
    else if (action === 'write') showState({ step: 'imported', plan });
    else showState({ step: 'idle' });
    return { outcome, plan };
  }

  function closeImport(): void {
    controller.abort();
    controller = new AbortController();
    store.setState({ step: 'idle' }, true);
  }

  return { ...store, chooseFile, confirmDateOrder, runAction, closeImport };
}
