import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';
import { PROJECT_ROOT } from '../runExpo';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  outputDir: `${PROJECT_ROOT}/test-results`,
  use: { ...testConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  webServer: [testConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: PROJECT_ROOT })),
});
