import type { Page } from '@playwright/test';

import { pressControl } from './previewApp';

/** Types `query` into the field "From" or "To", and selects the first result named `name`. */
export async function selectTown(page: Page, field: 'From' | 'To', query: string, name = query) {
  await pressControl(page, new RegExp(`^${field}:`));
  await page.getByRole('textbox').fill(query);
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

export async function selectVehicle(page: Page, name: string) {
  await pressControl(page, /^Choose a vehicle/);
  await pressControl(page, new RegExp(`^${name}`), 'radio');
}

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export function getStopButtons(page: Page) {
  return page.getByRole('button', { name: /arrive with \d+%/ });
}
