import { expect, type Page } from '@playwright/test';

import { expectScreen, getElement, getField, navigateTo, pressButton } from './app';

/** The visible rows of the library or the picker; with `name`, only that machine's. */
export function getMachineRows(page: Page, name?: string) {
  const rows = getElement(page, 'machine-row');
  return name === undefined ? rows : rows.filter({ has: page.getByText(name, { exact: true }) });
}

/** `fields` maps each input's label to its text. */
export async function fillFields(page: Page, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) await getField(page, label).fill(text);
}

/** From the picker, this continues into the job; from the library, it opens the machine. */
export async function createMachineWithForm(page: Page, name: string, otherFields: Record<string, string> = {}) {
  await pressButton(page, 'Create machine');
  await fillFields(page, { Name: name, ...otherFields });
  await pressButton(page, 'Save');
}

export async function openMachineForm(page: Page, machineId: string) {
  await navigateTo(page, `/machines/${machineId}`);
  await pressButton(page, 'Edit');
  await expectScreen(page, 'Edit machine');
}

export function readMachine(page: Page, machineId: string) {
  return page.evaluate((id) => window.collinear.services.storage.machines.findById(id), machineId);
}

/** Markup, quotes, SQL wildcards, accents, CJK and an emoji. */
export const SPECIAL_NAME = `<b>Ölpumpe</b> "100%" d'eau_2 冷却泵 🔧`;

export async function expectMachineScreen(page: Page, name: string) {
  await expectScreen(page, 'Machine');
  await expect(page.getByRole('heading', { level: 2, name, exact: true })).toBeVisible();
}

export async function openTab(page: Page, name: 'History' | 'Details') {
  await page.getByRole('radio', { name }).click();
}

/** Stores the sample plant, and returns each machine's id by its tag. */
export function loadSampleData(page: Page) {
  return page.evaluate(() => window.collinear.loadSampleData());
}
