import type { Interceptor } from '../../dev/provider/providerServer';

/** Responds with `statusCode` to each request whose URL contains `urlPart`. */
export function failRequests(urlPart: string, statusCode: number): Interceptor {
  return (request, response, next) => {
    if (request.url?.includes(urlPart)) response.writeHead(statusCode).end();
    else next();
  };
}

/** Keeps each request whose URL has `urlPart` pending until `release`. */
export function holdRequests(urlPart: string): {
  intercept: Interceptor;
  release: () => void;
} {
  let release = () => {};
  const released = new Promise<void>(resolve => {
    release = resolve;
  });
  return {
    intercept: (request, _response, next) => {
      if (request.url?.includes(urlPart)) void released.then(next);
      else next();
    },
    release,
  };
}
