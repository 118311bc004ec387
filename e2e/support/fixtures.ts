import { expect, test as baseTest } from '@playwright/test';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isExternalUrl(url: URL) {
  return /^(http|ws)s?:$/.test(url.protocol) && !LOOPBACK_HOSTS.includes(url.hostname);
}

/** Every test fails on a console error, an uncaught exception or a request that leaves the machine. */
export const test = baseTest.extend<{ browserErrors: string[] }>({
  browserErrors: [
    async ({ context }, runTest) => {
      const errors: string[] = [];
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`console.error: ${message.text()}`);
      });
      context.on('weberror', (webError) => errors.push(`uncaught: ${webError.error().stack || webError.error()}`));
      context.on('request', (request) => {
        if (isExternalUrl(new URL(request.url()))) errors.push(`non-loopback request: ${request.url()}`);
      });
      await runTest(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
