import { test as base, expect, type Page } from '@playwright/test';

interface OpenOptions {
  /** The instant that the clock starts from, such as "2027-03-01T09:00:00Z". */
  at?: string;
  /** Keeps the date from moving on. Timers still run. */
  fixed?: boolean;
  /** Address switches, such as "demo" or "notifications=denied". */
  switches?: string;
}

/** The phone around the app: its clock, notification centre and printer. */
function drive(page: Page) {
  return {
    async open({ at = '2027-03-01T09:00:00Z', fixed = false, switches }: OpenOptions = {}) {
      await (fixed ? page.clock.setFixedTime(at) : page.clock.install({ time: at }));
      await page.goto(switches ? `/?${switches}` : '/');
    },
    /** Brings the app back to the foreground at a later instant. */
    async returnAt(at: string) {
      await page.clock.setSystemTime(at);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    },
    /** Soonest first. They are armed in the background, so read them with `expect.poll`. */
    pendingNotices: () => page.evaluate(() => window.preview.pendingNotices()),
    tapNotice: (noticeId: string) => page.evaluate((id) => window.preview.tapNotice(id), noticeId),
    /** Waits for the next document sent to the printer. */
    async printed() {
      const handle = await page.waitForFunction(() => window.preview.printed.shift());
      return (await handle.jsonValue())!;
    },
  };
}

interface Fixtures {
  app: ReturnType<typeof drive>;
  /** Push a pattern for each console error that the flow causes on purpose. Any other fails it. */
  expectedErrors: RegExp[];
}

export const test = base.extend<Fixtures>({
  app: ({ page }, provide) => provide(drive(page)),
  expectedErrors: [
    async ({ context }, provide) => {
      const expected: RegExp[] = [];
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });
      await provide(expected);
      const unexpected = errors.filter((error) => !expected.some((pattern) => pattern.test(error)));
      expect(unexpected, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
