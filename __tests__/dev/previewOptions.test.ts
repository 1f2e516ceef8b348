import { parsePreviewOptions } from '../../dev/previewOptions';

describe('parsePreviewOptions', () => {
  test.each([
    ['', {}],
    ['?other=1', {}],
    ['?delayMs=250&fault=rateLimit', { delayMs: 250, fault: 'rateLimit' }],
    [
      '?catalogUrl=http://127.0.0.1:3100',
      { catalogUrl: 'http://127.0.0.1:3100' },
    ],
  ])('reads "%s"', (queryString, options) => {
    expect(parsePreviewOptions(queryString)).toEqual({
      delayMs: 0,
      ...options,
    });
  });

  test.each([
    ['delayMs', 'slow'],
    ['delayMs', '-1'],
    ['fault', 'unknown'],
    ['catalogUrl', 'provider'],
  ])('names %s in the error for "%s"', (parameter, value) => {
    expect(() => parsePreviewOptions(`?${parameter}=${value}`)).toThrow(
      parameter,
    );
  });
});
