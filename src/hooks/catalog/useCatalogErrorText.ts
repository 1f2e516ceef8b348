import { useTranslation } from 'react-i18next';

import type { CatalogErrorKind } from '../../api/CatalogError';

type ErrorText = { title: string; message: string };

export function useCatalogErrorText(kind: CatalogErrorKind): ErrorText {
  const { t } = useTranslation();
  // "No longer in catalog" is a label and no error, so it has no text here.
  const cause = kind === 'notFound' ? 'serverError' : kind;
  const titleKey = cause === 'rateLimited' ? cause : 'unavailable';
  return {
    title: t(`catalogError.${titleKey}.title`),
    message: t(`catalogError.${cause}.message`),
  };
}
