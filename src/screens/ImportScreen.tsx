import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ImportFailureView,
  ImportRefusalView,
} from '../components/transfer/ImportErrorViews';
import { ImportPreviewView } from '../components/transfer/ImportPreviewView';
import { ImportProgress } from '../components/transfer/ImportProgress';
import { ImportResult } from '../components/transfer/ImportResult';
import { Screen } from '../components/ui/Screen';
import { TitleBar } from '../components/ui/TitleBar';
import type { ImportPlan } from '../domain/transfer/importPlan';
import { useImport } from '../hooks/transfer/useImport';
import type { RootScreenProps } from '../navigation/routes';

export function ImportScreen({
  navigation,
}: RootScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const { state, confirmDateOrder, runAction } = useImport();

  function openStock({ stockChanges }: ImportPlan): void {
    const isOnTap = stockChanges.some(({ entry }) => entry.quantity > 0);
    const filter = isOnTap ? 'on_tap' : 'empty';
    navigation.popTo('Tabs', { screen: 'Stock', params: { filter } });
  }

  return (
    <Screen
      header={<TitleBar title={t('import.title')} onBack={navigation.goBack} />}
    >
      {state.step === 'working' && (
        <ImportProgress action={state.action} progress={state.progress} />
      )}
      {state.step === 'refused' && (
        <ImportRefusalView refusal={state.refusal} />
      )}
      {state.step === 'preview' && (
        <ImportPreviewView
          preview={state}
          onDateOrderConfirm={confirmDateOrder}
          onShowProblems={() => navigation.navigate('ImportProblems')}
          onImport={() => runAction('write')}
        />
      )}
      {state.step === 'failed' && (
        <ImportFailureView failure={state} onAction={runAction} />
      )}
      {state.step === 'imported' && (
        <ImportResult
          plan={state.plan}
          onOpenStock={() => openStock(state.plan)}
          onOpenMyBeers={() => navigation.popTo('MyBeers', { segment: 'all' })}
          onUndo={() => runAction('undo')}
        />
      )}
    </Screen>
  );
}
