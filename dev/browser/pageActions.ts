import type { Page } from 'playwright-core';

/** Presses the visible button whose label is, or matches, `name`. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page
    .getByRole('button', { name, exact: true })
    .filter({ visible: true })
    .first()
    .click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Goes from a fresh install to Today, with the first search result for `placeName`. */
export async function completeOnboarding(
  page: Page,
  placeName: string,
): Promise<void> {
  await pressButton(page, 'Get started');
  await pressButton(page, 'Choose a place instead');
  await page.getByRole('textbox').fill(placeName);
  await pressButton(page, new RegExp(`^${placeName}, `));
  await pressButton(page, 'Skip for now');
  await page.getByTestId('forecast-list').waitFor();
}

/** Scrolls the list at the center of the screen until a virtualized row with `text` is shown. */
export async function scrollToText(page: Page, text: string): Promise<void> {
  const target = page.getByText(text).filter({ visible: true }).first();
  await page.mouse.move(160, 300);
  for (
    let attempt = 0;
    attempt < 40 && !(await target.isVisible());
    attempt += 1
  ) {
    await page.mouse.wheel(0, 500);
    await page.waitForTimeout(100);
  }
  await target.evaluate(
    (element: HTMLElement & { scrollIntoView(options: object): void }) =>
      element.scrollIntoView({ block: 'center' }),
  );
}
