import { Readable } from 'node:stream';

import { createPdfMiddleware } from './pdfMiddleware';
import { MAX_PDF_REQUEST_BYTES, PDF_ENDPOINT_PATH } from './pdfRequest';

const PDF_REQUEST = { html: '<p>Ölpumpe</p>', paperSize: { width: 595, height: 842 } };
const PDF_BYTES = Uint8Array.of(1, 2);

/** Calls the middleware with an in-memory request. */
function sendRequest(printPdf, { body = JSON.stringify(PDF_REQUEST), headers, ...fields } = {}) {
  const request = Object.assign(Readable.from([body]), {
    url: PDF_ENDPOINT_PATH,
    method: 'POST',
    socket: { remoteAddress: '::1' },
    headers: {
      host: 'localhost:8081',
      origin: 'http://localhost:8081',
      'content-length': `${body.length}`,
      ...headers,
    },
    ...fields,
  });
  return new Promise((resolve) => {
    const response = { writeHead: (statusCode) => ({ end: (content) => resolve({ statusCode, content }) }) };
    createPdfMiddleware(printPdf)(request, response, () => resolve('next'));
  });
}

test('prints a same-origin loopback request', async () => {
  const printPdf = jest.fn().mockResolvedValue(PDF_BYTES);
  expect(await sendRequest(printPdf)).toEqual({ statusCode: 200, content: PDF_BYTES });
  expect(printPdf).toHaveBeenCalledWith(PDF_REQUEST);
});

test('passes other paths on', async () => {
  expect(await sendRequest(jest.fn(), { url: '/index.bundle' })).toBe('next');
});

test.each([
  ['GET', 405, { method: 'GET' }],
  ['a remote peer', 403, { socket: { remoteAddress: '192.0.2.1' } }],
  ['another origin', 403, { headers: { origin: 'http://localhost:9000' } }],
  ['no origin', 403, { headers: { origin: undefined } }],
  ['a host that is not loopback', 403, { headers: { host: 'localhost.test', origin: 'http://localhost.test' } }],
  ['no length', 411, { headers: { 'content-length': undefined } }],
  ['an oversized body', 413, { headers: { 'content-length': `${MAX_PDF_REQUEST_BYTES + 1}` } }],
  ['malformed JSON', 400, { body: '{' }],
  ['no paperSize', 400, { body: '{"html":""}' }],
])('refuses %s with status %d', async (_name, statusCode, request) => {
  const printPdf = jest.fn();
  expect(await sendRequest(printPdf, request)).toMatchObject({ statusCode });
  expect(printPdf).not.toHaveBeenCalled();
});

test('reports the cause of a failed print', async () => {
  const printPdf = jest.fn().mockRejectedValue(new Error('No Chromium on PATH'));
  expect(await sendRequest(printPdf)).toEqual({ statusCode: 500, content: 'Error: No Chromium on PATH' });
});
