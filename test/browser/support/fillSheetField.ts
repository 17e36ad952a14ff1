import type { Locator } from 'playwright-core';

/** Focusing a field of a sheet that is still animating scrolls the browser's page; a click waits. */
export async function fillSheetField(field: Locator, text: string): Promise<void> {
  await field.click();
  await field.fill(text);
}
