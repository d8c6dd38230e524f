import type { Page } from '@playwright/test';

/** Text under 12 px, anything to press under 44 px, and whatever runs off the side of the screen. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const PRESSABLE =
      'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

    return [...document.body.querySelectorAll('*')].flatMap((element) => {
      const hasText = [...element.childNodes].some(
        (node) => node instanceof Text && node.data.trim(),
      );
      const pressable = element.matches(PRESSABLE) && !element.closest('[aria-hidden=true]');
      if (!(hasText || pressable) || !element.checkVisibility()) return [];
      // A switch is pressed anywhere on its row.
      const target = element.role === 'switch' ? element.parentElement!.parentElement! : element;
      const { width, height, left, right } = target.getBoundingClientRect();
      const faults = {
        'small text': hasText && parseFloat(getComputedStyle(element).fontSize) < 12,
        'small target': pressable && Math.round(Math.min(width, height)) < 44,
        'off the side': (left < -1 || right > innerWidth + 1) && !scrollsSideways(element),
      };
      return Object.entries(faults)
        .filter(([, found]) => found)
        .map(([fault]) => `${fault}: ${element.ariaLabel ?? element.textContent}`);
    });
  });
}
