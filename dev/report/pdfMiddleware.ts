import type { IncomingMessage, ServerResponse } from 'node:http';

export type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

// STUB
export function createPdfMiddleware(): Middleware {
  return (_request, _response, next) => next();
}
