import type { ReactNode } from 'react';

import type { CatalogErrorKind } from '../api/CatalogError';
import { useCatalogErrorText } from '../hooks/useCatalogErrorText';
import { ErrorState } from './ErrorState';
import { CloudOffIcon } from './icons';
import { Notice } from './Notice';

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
