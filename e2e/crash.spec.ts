import { expectScreen, getButton, getText, openApp, openNewSession, pressButton } from './support/app';
import { expect, test } from './support/fixtures';

test('a screen that throws on every render can be left for Home', async ({ page, browserErrors }) => {
  await openApp(page);
  await openNewSession(page);
  // Expo's development overlay would cover the crash screen.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  await page.evaluate(() =>
    window.collinear.services.sessionStore.state.setState(({ active }) => ({ active: { ...active, machine: null } })),
  );
  await pressButton(page, 'Try again');
  await expect(getText(page, 'This screen stopped working')).toBeVisible();

  await pressButton(page, 'Go to Home');
  await expect(getButton(page, 'New alignment')).toBeVisible();
  expect(browserErrors.splice(0).join()).toContain('TypeError');
  await pressButton(page, /Resume/);
  await expectScreen(page, 'Setup');
});
