import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ImportProblem,
  isRowSkipped,
} from '../../domain/transfer/importProblem';
import { describeEffect, describeProblem } from '../../i18n/importText';
import { CircleAlertIcon, InfoIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';

export const ProblemRow = memo(function ProblemRow({
  problem,
}: {
  problem: ImportProblem;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={isRowSkipped(problem) ? CircleAlertIcon : InfoIcon}
      title={describeProblem(t, problem)}
      caption={describeEffect(t, problem)}
    />
  );
});
