import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';

import { ProblemRow } from '../components/transfer/ProblemRow';
import { GroupedCardCell } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { TitleBar } from '../components/ui/TitleBar';
import { useStores } from '../context/appContext';
import type { ImportProblem } from '../domain/transfer/importProblem';
import { useScrollingContent } from '../hooks/ui/useScrollingContent';
import type { RootScreenProps } from '../navigation/routes';

/** Every problem of the previewed import, of which there can be thousands. */
export function ImportProblemsScreen({
  navigation,
}: RootScreenProps<'ImportProblems'>): ReactNode {
  const { t } = useTranslation();
  const scrollProps = useScrollingContent<FlatList<ImportProblem>>();
  const problems = useStore(useStores().importStore, state =>
    state.step === 'preview' ? state.plan.problems : null,
  );
  return (
    <Screen
      header={
        <TitleBar title={t('import.checkThese')} onBack={navigation.goBack} />
      }
    >
      <FlatList
        {...scrollProps}
        tabIndex={0}
        data={problems}
        renderItem={({ item, index }) => (
          <GroupedCardCell
            isFirst={index === 0}
            isLast={index + 1 === problems?.length}
          >
            <ProblemRow problem={item} />
          </GroupedCardCell>
        )}
      />
    </Screen>
  );
}
