import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartImport } from '../../hooks/transfer/useStartImport';
import { AppButton } from '../ui/AppButton';
import { FolderOpenIcon } from '../ui/icons';

/** The secondary action of an empty list. */
export function ImportButton(): ReactNode {
  const { t } = useTranslation();
  const startImport = useStartImport();
  return (
    <AppButton
      variant="text"
      icon={FolderOpenIcon}
      label={t('import.title')}
      onPress={startImport}
    />
  );
}
