import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportRefusal } from '../../domain/transfer/ImportError';
import { useStartImport } from '../../hooks/transfer/useStartImport';
import { formatHeaders } from '../../i18n/importText';
import type {
  ImportFailure,
  WriteAction,
} from '../../stores/transfer/importStore';
import { StateView } from '../beer/StateView';
import { AppText } from '../ui/AppText';
import { FileTextIcon, TriangleAlertIcon } from '../ui/icons';
import { ImportLayout } from './ImportLayout';

export function ImportRefusalView({
  refusal,
}: {
  refusal: ImportRefusal;
}): ReactNode {
  const { t } = useTranslation();
  const startImport = useStartImport();
  const values =
    refusal.kind === 'noNameColumn'
      ? { headers: formatHeaders(refusal.headers) }
      : refusal;
  return (
    <ImportLayout
      primaryButton={{
        label: t('import.chooseAnother'),
        onPress: startImport,
      }}
    >
      <StateView
        glassShape="tulip"
        icon={FileTextIcon}
        title={t(`import.refusals.${refusal.kind}.title`)}
        message={t(`import.refusals.${refusal.kind}.message`, {
          replace: values,
        })}
      >
        <AppText variant="caption" color="onSurfaceVariant">
          {t('import.nothingChanged')}
        </AppText>
      </StateView>
    </ImportLayout>
  );
}

type FailureProps = {
  failure: ImportFailure;
  onAction: (action: WriteAction) => void;
};

export function ImportFailureView({
  failure: { action, outcome },
  onAction,
}: FailureProps): ReactNode {
  const { t } = useTranslation();
  const undoButton = {
    label: t('import.result.undo'),
    onPress: () => onAction('undo'),
  };
  return (
    <ImportLayout
      primaryButton={{
        label: t('common.retry'),
        onPress: () => onAction(action),
      }}
      secondaryButton={action === 'write' ? undoButton : undefined}
    >
      <StateView
        glassShape="tulip"
        icon={TriangleAlertIcon}
        title={t(`import.failure.${action}`)}
        message={
          outcome === 'storageFull'
            ? t('import.failure.storageFull')
            : t(`import.failure.${action}Advice`)
        }
      />
    </ImportLayout>
  );
}
