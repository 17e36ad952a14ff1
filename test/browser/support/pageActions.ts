import type { Page } from 'playwright-core';

/** Covered screens stay in the document, so only the visible match counts. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

/** Unlike `pressButton`, it matches a string against the whole name. */
export function pressExactButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
