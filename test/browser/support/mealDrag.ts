import type { Locator, Page } from 'playwright-core';

/** `position` is as a screen reader names it, such as "Monday lunch". */
export function locateMeal(page: Page, position: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${position}:`) });
}

export async function moveToMeal(
  page: Page,
  position: string,
  offset = { x: 0, y: 0 },
): Promise<void> {
  const box = await locateMeal(page, position).boundingBox();
  if (!box) throw new Error(`the meal at position "${position}" is not visible`);
  await page.mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, {
    steps: 8,
  });
}

/** Holds the mouse button on a meal until its drag has started. */
export async function liftMeal(page: Page, position: string): Promise<void> {
  // The grid opens at the current day, which can be any day of the week.
  await locateMeal(page, position).evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await moveToMeal(page, position);
  await page.mouse.down();
  await page.getByTestId('dragged-meal').waitFor();
}
