import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../components/beer/ErrorState';
import { TriangleAlertIcon } from '../components/ui/icons';
import { HeaderlessScreen } from '../components/ui/HeaderlessScreen';

export function RenderErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderlessScreen>
      <ErrorState
        icon={TriangleAlertIcon}
        title={t('renderError.title')}
        message={t('renderError.message')}
        onRetry={resetErrorBoundary}
      />
    </HeaderlessScreen>
  );
}
