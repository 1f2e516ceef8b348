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

/** The first problems and the ignored columns, or nothing if there are none. */
export function ImportProblems({ plan, onShowAll }: Props): ReactNode {
  const { t } = useTranslation();
  const { problems, ignoredColumns } = plan;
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
  if (ignoredColumns.length > 0) {
    rows.push(
      <ListRow
        key="ignoredColumns"
        icon={InfoIcon}
        title={t('import.ignoredColumns')}
        caption={formatHeaders(ignoredColumns)}
      />,
    );
  }
  if (rows.length === 0) return null;
  return (
    <LabeledGroup label={t('import.checkThese')}>
      <GroupedCard>{rows}</GroupedCard>
    </LabeledGroup>
  );
}
