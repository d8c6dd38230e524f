import { expect, type Page, test } from '@playwright/test';

/** The opening words of a button, tab or option to press, or anything else to do. */
type Step = string | ((page: Page) => Promise<unknown>);

/** A place in the app: its name, the way there from the last stop, and words that it shows. */
export type Stop = [name: string, way: Step[], shows: string];

/** The last match is the one on top: a sheet's rather than the screen's, a card rather than a chore. */
function press(page: Page, words: string) {
  const named = { name: new RegExp(`^${words}`) };
  return page
    .getByRole('button', named)
    .or(page.getByRole('tab', named))
    .or(page.getByRole('radio', named))
    .last()
    .click();
}

export async function walk(page: Page, stops: Stop[], look: (name: string) => Promise<void>) {
  for (const [name, way, shows] of stops) {
    await test.step(name, async () => {
      for (const step of way) await (typeof step === 'string' ? press(page, step) : step(page));
      await expect(page.getByText(shows).filter({ visible: true }).last()).toBeVisible();
      await look(name);
    });
  }
}
