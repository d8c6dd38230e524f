import type { Page } from '@playwright/test';

import { test as base, expect } from '../flow';
import { startTestServer, type TestServer } from './test-server';
import { newEmail, STORY } from './visitors';

function drive(page: Page, server: TestServer, open: (options: object) => Promise<void>) {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const card = (title: string) => page.getByRole('button').filter({ hasText: title });
  const openTab = (name = 'Stories') => page.getByRole('tab', { name }).click();

  async function openPopup() {
    const [popup] = await Promise.all([page.waitForEvent('popup'), button('Sign in').click()]);
    return popup;
  }

  return {
    button,
    card,
    openTab,
    openPopup,
    title: page.getByRole('textbox', { name: 'Title' }),
    body: page.getByRole('textbox', { name: 'Your story' }),
    async open(switches = `stories=${server.url}`) {
      await open({ at: new Date().toISOString(), switches });
      await openTab();
    },
    async restart() {
      await page.reload();
      await openTab();
    },
    /** From a Sign in button. With no address, it makes a new account named Robin Ashby. */
    async signIn(knownEmail?: string) {
      const email = knownEmail ?? newEmail();
      const popup = await openPopup();
      await popup.getByLabel('Email').fill(email);
      await popup.getByRole('button', { name: 'Send code' }).click();
      await popup.getByLabel('Code').focus();
      await popup.keyboard.insertText(` ${server.inbox.codesFor(email).at(-1)} `);
      await popup.getByRole('button', { name: 'Sign in' }).click();
      if (!knownEmail) {
        await popup.getByLabel('Display name').fill('Robin Ashby');
        await popup.getByRole('button', { name: 'Finish' }).click();
      }
      await expect.poll(() => popup.isClosed()).toBe(true);
    },
    async compose(title: string) {
      await this.title.fill(title);
      await this.body.fill(STORY.body);
      await page.getByRole('button', { name: /^Bird/ }).click();
      await page.getByRole('dialog').getByRole('radio', { name: 'Chicken' }).click();
    },
  };
}

export const test = base.extend<{ stories: ReturnType<typeof drive> }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide, { project }) => {
      const REDIRECT_URIS = `pipday://sign-in, ${project.use.baseURL}/sign-in`;
      const server = await startTestServer({ REDIRECT_URIS });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  async stories({ app, page, server }, provide) {
    await server.sql('delete from users; delete from rate_counts');
    await provide(drive(page, server, app.open));
  },
});

export { expect };
