import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoadStatus } from '../../stores/userData/userDataStore';
import { ErrorState } from './ErrorState';
import { TriangleAlertIcon } from '../ui/icons';
import { Notice } from '../ui/Notice';

type Props = { title: string; status: LoadStatus; onRetry: () => void };

export function UserDataErrorState({ status, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const reason = status === 'newerFormat' ? status : 'readFailed';
  return (
    <ErrorState
      icon={TriangleAlertIcon}
      message={t(`userData.${reason}`)}
      {...props}
    />
  );
}

export function UserDataErrorNotice({
  title,
  onRetry,
}: Omit<Props, 'status'>): ReactNode {
  return (
    <Notice
      icon={TriangleAlertIcon}
      tone="error"
      message={title}
      onRetry={onRetry}
    />
  );
}
