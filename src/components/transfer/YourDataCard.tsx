import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../hooks/settings/useSettings';
import { useStartImport } from '../../hooks/transfer/useStartImport';
import { useFileExport } from '../../hooks/transfer/useFileExport';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { GroupedCard } from '../ui/Card';
import { DownloadIcon, FolderOpenIcon, TableIcon } from '../ui/icons';
import { ListRowButton } from '../ui/ListRow';

export function YourDataCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { lastBackup } = useSettings().settings;
  const startImport = useStartImport();
  const backup = useFileExport('backup');
  const spreadsheet = useFileExport('spreadsheet');
  const backupCaption = lastBackup
    ? t('transfer.backup.lastSaved', { date: formatDate(lastBackup.createdAt) })
    : t('transfer.backup.neverSaved');
  return (
    <GroupedCard>
      <ListRowButton
        icon={DownloadIcon}
        title={t('transfer.backup.action')}
        caption={backup.progressText ?? backupCaption}
        onPress={backup.saveFile}
      />
      <ListRowButton
        icon={FolderOpenIcon}
        title={t('import.title')}
        caption={t('import.caption')}
        onPress={startImport}
      />
      <ListRowButton
        icon={TableIcon}
        title={t('transfer.spreadsheet.action')}
        caption={spreadsheet.progressText ?? t('transfer.spreadsheet.caption')}
        onPress={spreadsheet.saveFile}
      />
    </GroupedCard>
  );
}
