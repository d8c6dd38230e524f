import type { Account } from '../../lib/stories/contract';
import { CODE_MINUTES } from '../accounts/auth';
import { html, type Markup } from './html';

export interface Notice {
  kind: 'error' | 'success';
  message: string;
}

function page(title: string, content: Markup): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
        />
        <title>${title} · Pipday</title>
        <link rel="icon" href="/auth/mark.svg" />
        <link rel="stylesheet" href="/auth/page.css" />
        <script src="/auth/page.js" defer></script>
      </head>
      <body>
        <main>
          <img src="/auth/mark.svg" alt="Pipday" width="80" height="80" />
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
}

/** The line under a field: its hint, or what has just happened. */
function remark(notice: Notice | undefined, hint: string): Markup {
  return notice
    ? html`<p id="remark" class="banner ${notice.kind}" role="alert">${notice.message}</p>`
    : html`<p id="remark" class="hint">${hint}</p>`;
}

function fieldState(notice: Notice | undefined): Markup {
  const invalid = String(notice?.kind === 'error');
  return html`aria-describedby="remark" aria-invalid="${invalid}" required autofocus`;
}

export function emailPage(email: string, notice?: Notice): string {
  return page(
    'Sign in to Pipday',
    html`<p>
        Share your hatches with other keepers. We will email you a code, so there is no password to
        remember.
      </p>
      <form method="post" novalidate>
        <label for="email">Email</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${email}"
          placeholder="name@example.com"
          autocomplete="email"
          autocapitalize="none"
          ${fieldState(notice)}
        />
        ${remark(notice, 'Your address is never shown to anyone else.')}
        <button name="step" value="email">Send code</button>
      </form>`,
  );
}

export function codePage(email: string, notice?: Notice): string {
  return page(
    'Check your email',
    html`<p>We sent a 6-digit code to <strong>${email}</strong></p>
      <form method="post" novalidate>
        <input type="hidden" name="email" value="${email}" />
        <label for="code">Code</label>
        <div class="code">
          <input
            id="code"
            name="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            ${fieldState(notice)}
          />
        </div>
        ${remark(notice, `It works for ${CODE_MINUTES} minutes. Not there? Look in your spam folder.`)}
        <button name="step" value="code">Sign in</button>
        <button name="step" value="resend" class="quiet">Send a new code</button>
        <button name="step" value="restart" class="quiet">Use another email</button>
      </form>`,
  );
}

export function namePage(displayName: string, notice?: Notice): string {
  return page(
    'Choose a name',
    html`<p>Other keepers will see it on your stories. Your own name or your farm’s will do.</p>
      <form method="post" novalidate>
        <label for="name">Display name</label>
        <input
          id="name"
          name="displayName"
          value="${displayName}"
          autocomplete="nickname"
          autocapitalize="words"
          ${fieldState(notice)}
        />
        ${remark(notice, 'You can change it later in Settings.')}
        <button name="step" value="name">Finish</button>
        <button name="step" value="restart" class="quiet">Use another email</button>
      </form>`,
  );
}

export function welcomeBackPage({ displayName, email }: Account): string {
  return page(
    'Welcome back',
    html`<p>You last signed in here with <strong>${email}</strong></p>
      <form method="post">
        <button name="step" value="continue">Continue as ${displayName}</button>
        <button name="step" value="restart" class="quiet">Use another email</button>
      </form>`,
  );
}

export function problemPage(message: string): string {
  return page(
    'Cannot sign in',
    html`<p class="banner error" role="alert">${message}</p>
      <p>Close this page and sign in again from the Pipday app.</p>`,
  );
}
