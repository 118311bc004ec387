import { expect, type Page } from '@playwright/test';

export const STANDARD_DISTANCES = { sToM: 300, couplingToM: 150, mToFrontFeet: 200, frontToRearFeet: 400 };

const START_TIMEOUT_MS = 120_000;

export async function waitForApp(page: Page) {
  await page.waitForFunction(() => window.collinear !== undefined, null, { timeout: START_TIMEOUT_MS });
}

export async function openApp(page: Page, path = '/') {
  await page.goto(path, { timeout: START_TIMEOUT_MS });
  await waitForApp(page);
}

export async function reloadApp(page: Page) {
  await page.reload();
  await waitForApp(page);
}

/** Navigates without reloading the page. */
export async function navigateTo(page: Page, path: string) {
  await page.evaluate((href) => window.collinear.navigate(href), path);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export async function selectOption(page: Page, name: string) {
  await getRadio(page, name).click();
}

export function getField(page: Page, label: string | RegExp) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Matches visible text only: screens lower in the stack stay in the DOM. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getElement(page: Page, testId: string | RegExp) {
  return page.getByTestId(testId).filter({ visible: true });
}

export async function expectScreen(page: Page, title: string | RegExp) {
  await expect(page.getByRole('heading', { level: 1, name: title, exact: true })).toBeVisible();
}

/** Stores a machine without using the screens, and returns its id. */
export function seedMachine(page: Page, fields = {}) {
  return page.evaluate((machineFields) => window.collinear.seedMachine(machineFields), fields);
}

export async function updateSettings(page: Page, changes: object) {
  await page.evaluate((settings) => window.collinear.services.storage.settings.updateSettings(settings), changes);
}

/** Seeds a machine with the standard distances, and opens Setup of a new session. */
export async function openNewSession(page: Page, machineFields = {}) {
  const machineId = await seedMachine(page, { distances: STANDARD_DISTANCES, ...machineFields });
  const session = await page.evaluate((id) => window.collinear.services.sessionStore.startSession(id), machineId);
  await navigateTo(page, `/alignment/${session.id}`);
  await expectScreen(page, 'Setup');
  return { machineId, sessionId: session.id };
}

/** Goes from Setup to Measure, accepting the prefilled distances. */
export async function advanceToMeasure(page: Page) {
  await pressButton(page, 'Machine is locked out');
  await pressButton(page, 'Next');
  await expectScreen(page, 'Measure');
}

/** Seeds a machine, and opens Measure of a new session. */
export async function openMeasure(page: Page, machineFields = {}) {
  await openNewSession(page, machineFields);
  await advanceToMeasure(page);
}

export function readSession(page: Page) {
  return page.evaluate(() => window.collinear.services.sessionStore.state.getState().active?.session);
}
