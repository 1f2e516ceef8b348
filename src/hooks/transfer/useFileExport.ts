import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDependencies, useStores } from '../../context/appContext';
import type {
  ExportKind,
  ExportOutcome,
} from '../../stores/transfer/exportStore';

type FileExport = {
  /** Set while the file is being prepared or saved. */
  progressText: string | undefined;
  saveFile: () => Promise<void>;
};

/** Saves a file where the user chooses, and reports the outcome in a toast. */
export function useFileExport(kind: ExportKind): FileExport {
  const { t, i18n } = useTranslation();
  const { files, haptics } = useDependencies();
  const { exportStore, toastStore } = useStores();
  const percent = useStore(exportStore, ({ activeKind, progress }) =>
    activeKind === kind ? Math.round(progress * 100) : null,
  );

  function reportOutcome(outcome: ExportOutcome): void {
    if (outcome === 'cancelled') return;
    haptics.playEffect(outcome === 'saved' ? 'success' : 'error');
    toastStore.showToast(
      outcome === 'saved'
        ? t(`transfer.${kind}.saved`)
        : t(`transfer.failure.${outcome}`),
    );
  }

  return {
    progressText:
      percent === null ? undefined : t('transfer.preparing', { percent }),
    saveFile: async () =>
      reportOutcome(
        await (kind === 'backup'
          ? exportStore.saveBackup(files)
          : exportStore.saveSpreadsheet(files, i18n.language)),
      ),
  };
}
