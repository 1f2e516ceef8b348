/**
 * `unavailable` means that no response arrived. `serverError` covers an
 * unexpected status and an invalid body.
 */
export type CatalogErrorKind =
  'unavailable' | 'timeout' | 'serverError' | 'rateLimited' | 'notFound';

export class CatalogError extends Error {
  readonly kind: CatalogErrorKind;

  constructor(kind: CatalogErrorKind, message: string) {
    super(message);
    this.name = 'CatalogError';
    this.kind = kind;
  }
}

export function getErrorKind(error: unknown): CatalogErrorKind {
  return error instanceof CatalogError ? error.kind : 'unavailable';
}
