import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPlan } from '../../domain/transfer/importPlan';
import { formatHeaders } from '../../i18n/importText';
import { GroupedCard } from '../ui/Card';
import { InfoIcon } from '../ui/icons';
import { LabeledGroup } from '../ui/LabeledGroup';
import { ListRow, ListRowButton } from '../ui/ListRow';
import { ProblemRow } from './ProblemRow';

const MAX_PROBLEM_COUNT = 4;

type Props = { plan: ImportPlan; onShowAll: () => void };

/** The first problems, then the notices about the whole file, if there are any. */
export function ImportProblems({ plan, onShowAll }: Props): ReactNode {
  const { t } = useTranslation();
  const { problems, lacksQuantityColumn, ignoredColumns, recoveryCopies } =
    plan;
  const rows = problems
    .slice(0, MAX_PROBLEM_COUNT)
    .map((problem, index) => <ProblemRow key={index} problem={problem} />);
  if (problems.length > MAX_PROBLEM_COUNT) {
    rows.push(
      <ListRowButton
        key="showAll"
        title={t('import.showAll', { total: problems.length })}
        onPress={onShowAll}
      />,
    );
  }
  function addNotice(title: string, caption: string): void {
    rows.push(
      <ListRow key={title} icon={InfoIcon} title={title} caption={caption} />,
    );
  }
  if (lacksQuantityColumn) {
    addNotice(t('import.noQuantity.title'), t('import.noQuantity.caption'));
  }
  if (ignoredColumns.length > 0) {
    addNotice(t('import.ignoredColumns'), formatHeaders(ignoredColumns));
  }
  if (recoveryCopies.length > 0) {
    addNotice(t('import.recovery.title'), t('import.recovery.caption'));
  }
  if (rows.length === 0) return null;
  return (
    <LabeledGroup label={t('import.checkThese')}>
      <GroupedCard>{rows}</GroupedCard>
    </LabeledGroup>
  );
}
