import type { UserBeer } from '../userData/userBeer';
import { planBackupImport } from './backupPlan';
import type { DateOrder } from './dateCells';
import { checkImportLimits } from './importLimits';
import type { ImportPlan } from './importPlan';
import type { ImportSource } from './readImportFile';
import { planTableImport } from './tablePlan';
import type { TaskOptions } from './task';

export type PlanOptions = TaskOptions & {
  /**
   * The answer to `source.dateQuestion`. Without one, each date that can be
   * read both ways is left out, and listed as a problem.
   */
  dateOrder?: DateOrder;
};

/**
 * Computes what importing `source` would write. `userBeers` must hold every
 * stock entry and note. Rejects with an `ImportError` above a limit.
 */
export async function planImport(
  source: ImportSource,
  userBeers: readonly UserBeer[],
  { dateOrder, ...task }: PlanOptions = {},
): Promise<ImportPlan> {
  const plan = await (source.format === 'backup'
    ? planBackupImport(source, userBeers, task)
    : planTableImport(source, userBeers, dateOrder ?? null, task));
  checkImportLimits(plan, userBeers);
  return plan;
}
