import type { Page } from '@playwright/test';

import { expectScreen, getField, navigateTo, pressButton } from './app';

/** The visible rows of the library or the picker; with `name`, only that machine's. */
export function getMachineRows(page: Page, name?: string) {
  const rows = page.getByTestId('machine-row').filter({ visible: true });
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
