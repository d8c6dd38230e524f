import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/flow';
import { layoutFaults } from '../support/tour/layout-faults';
import { TOURS } from '../support/tour/stops';
import { walk } from '../support/tour/walk';

// Colour does not depend on width, nor layout on the theme, so two phones cover all four cases.
const PHONES = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
] as const;

for (const phone of PHONES) {
  test.describe(`${phone.colorScheme}, ${phone.viewport.width} wide`, () => {
    test.use(phone);

    for (const [title, { switches, stops }] of Object.entries(TOURS)) {
      test(`${title} can be read and pressed`, async ({ app, page }) => {
        test.slow();
        await app.open({ switches });
        await walk(page, stops, async (stop) => {
          expect.soft(await layoutFaults(page), stop).toEqual([]);
          await expectAccessible(page);
        });
      });
    }
  });
}
