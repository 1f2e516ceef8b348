import type { ReactNode } from 'react';

import type { CatalogErrorKind } from '../../api/CatalogError';
import { useCatalogErrorText } from '../../hooks/catalog/useCatalogErrorText';
import { ErrorState } from '../beer/ErrorState';
import { CloudOffIcon } from '../ui/icons';
import { Notice } from '../ui/Notice';

type Props = { kind: CatalogErrorKind; onRetry: () => void };

/** For a failed request with nothing to show in its place. */
export function CatalogErrorState({ kind, onRetry }: Props): ReactNode {
  return <ErrorState {...useCatalogErrorText(kind)} onRetry={onRetry} />;
}

/** For a failed request beside a list that stays usable. */
export function CatalogErrorNotice({ kind, onRetry }: Props): ReactNode {
  const { title } = useCatalogErrorText(kind);
  return (
    <Notice
      icon={CloudOffIcon}
      tone="error"
      message={title}
      onRetry={onRetry}
    />
  );
}
