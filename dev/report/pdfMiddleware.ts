import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { MAX_PDF_REQUEST_BYTES, PDF_ENDPOINT_PATH, type PdfRequest, pdfRequestSchema } from './pdfRequest';
import { printWithChromium } from './printWithChromium';

export type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

type PrintPdf = (request: PdfRequest) => Promise<Buffer>;

interface Reply {
  statusCode: number;
  /** A PDF, or the text of an error. */
  body: Buffer | string;
}

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function isSameOriginLoopback({ socket, headers: { host = '', origin } }: IncomingMessage): boolean {
  const isLoopback = LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') && LOOPBACK_HOST_PATTERN.test(host);
  return isLoopback && origin === `http://${host}`;
}

async function handlePdfRequest(request: IncomingMessage, printPdf: PrintPdf): Promise<Reply> {
  if (request.method !== 'POST') return { statusCode: 405, body: `Method must be POST, got ${request.method}` };
  if (!isSameOriginLoopback(request)) return { statusCode: 403, body: 'Origin must equal Host, on a loopback address' };
  const byteCount = Number(request.headers['content-length']);
  if (Number.isNaN(byteCount)) return { statusCode: 411, body: 'Content-Length is required' };
  if (byteCount > MAX_PDF_REQUEST_BYTES) {
    return { statusCode: 413, body: `Content-Length ${byteCount} exceeds ${MAX_PDF_REQUEST_BYTES} bytes` };
  }
  const parsed = pdfRequestSchema.safeParse(await json(request).catch(() => null));
  if (!parsed.success) return { statusCode: 400, body: 'Body must be JSON with html and paperSize' };
  return { statusCode: 200, body: await printPdf(parsed.data) };
}

/** Serves `PDF_ENDPOINT_PATH` for `createBrowserPdfRenderer`. */
export function createPdfMiddleware(printPdf: PrintPdf = printWithChromium): Middleware {
  return (request, response, next) => {
    if (request.url !== PDF_ENDPOINT_PATH) return next();
    void handlePdfRequest(request, printPdf)
      .catch((error: unknown): Reply => ({ statusCode: 500, body: String(error) }))
      .then(({ statusCode, body }) => {
        const contentType = typeof body === 'string' ? 'text/plain; charset=utf-8' : 'application/pdf';
        response.writeHead(statusCode, { 'Content-Type': contentType }).end(body);
      });
  };
}
