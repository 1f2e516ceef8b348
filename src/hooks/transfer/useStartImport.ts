import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDependencies, useStores } from '../../context/appContext';
import { getLocaleDateOrder } from '../../domain/transfer/dateOrder';
import type { RootRoutes } from '../../navigation/routes';

/** Opens the system's picker, then the Import screen unless the user cancels. */
export function useStartImport(): () => void {
  const { i18n } = useTranslation();
  const navigation = useNavigation<NavigationProp<RootRoutes>>();
  const { files } = useDependencies();
  const { importStore } = useStores();
  return () =>
    void importStore.chooseFile(files, {
      defaultDateOrder: getLocaleDateOrder(i18n.language),
      onStart: () => navigation.navigate('Import'),
    });
}
