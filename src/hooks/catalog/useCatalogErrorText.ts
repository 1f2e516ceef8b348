import { useTranslation } from 'react-i18next';

import type { CatalogErrorKind } from '../../api/CatalogError';

type ErrorText = { title: string; message: string };

export function useCatalogErrorText(kind: CatalogErrorKind): ErrorText {
  const { t } = useTranslation();
  const reason = kind === 'rateLimited' ? kind : 'unavailable';
  return {
    title: t(`catalogError.${reason}.title`),
    message: t(`catalogError.${reason}.message`),
  };
}
