import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { browserAt, callerAt, newEmail, signUp } from '../support/stories/visitors';
import { serve } from './serve';

const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

describe('signing in', () => {
  const { server } = serve({ PUBLIC_URL: 'https://stories.pipday.test' });

  async function awaitingCode() {
    const [browser, email] = [browserAt(server), newEmail()];
    await browser.send({ step: 'email', email });
    const [code] = server.inbox.codesFor(email);
    return {
      browser,
      email,
      code,
      enter: (typed) => browser.send({ step: 'code', email, code: typed }),
    };
  }

  it('asks for the email, the code and, the first time, a name', async () => {
    const [browser, email] = [browserAt(server), newEmail()];
    assert.match((await browser.send()).page, /Sign in to Pipday/);
    assert.match(
      (await browser.send({ step: 'email', email: ` ${email.toUpperCase()} ` })).page,
      /Check your email/,
    );
    const pasted = server.inbox.codesFor(email)[0].replace(/(...)/, ' $1 ');
    assert.match((await browser.send({ step: 'code', email, code: pasted })).page, /Choose a name/);
    assert.match((await browser.send({ step: 'continue' })).page, /Choose a name/);
    assert.match(
      (await browser.send({ step: 'name', displayName: 'me@pipday.test' })).page,
      /leave out your email/,
    );

    const { location } = await browser.send({ step: 'name', displayName: 'Wren' });
    assert.match(
      location,
      new RegExp(`^pipday://sign-in\\?code=.+&state=${browser.attempt.state}$`),
    );
    const { access_token } = (await browser.exchange(location)).body;
    const { body } = await callerAt(server.url, access_token)('GET', '/account');
    assert.deepEqual(body, { id: body.id, email, displayName: 'Wren', moderator: false });

    assert.match((await browserAt(server).enterMailedCode(email)).location, /^pipday:/);
  });

  it('returns only to an exact address on the list, and only with PKCE', async () => {
    for (const change of [
      { redirect_uri: 'pipday://sign-in/more' },
      { redirect_uri: 'https://elsewhere.invalid/' },
      { code_challenge_method: 'plain' },
      { code_challenge: '' },
      { client_id: 'other' },
    ]) {
      const { status, location } = await browserAt(server, change).send();
      assert.deepEqual([status, location], [400, null]);
    }
  });

  it('exchanges an authorization code once, in time, with its verifier and address', async () => {
    const { browser } = await signUp(server);
    const grant = async () => (await browser.send({ step: 'continue' })).location;
    const refusal = async (...args) => (await browser.exchange(...args)).body.error;

    assert.equal(await refusal(await grant(), { code_verifier: 'x'.repeat(43) }), 'invalid_grant');
    assert.equal(await refusal(await grant(), { redirect_uri: 'pipday://other' }), 'invalid_grant');
    const [used, late] = [await grant(), await grant()];
    assert.deepEqual([await refusal(used), await refusal(used)], [undefined, 'invalid_grant']);
    await server.sql(`update grants set expires_at = expires_at - interval '61 seconds'`);
    assert.equal(await refusal(late), 'invalid_grant');
  });

  it('takes a mailed code once, and never stores or logs it', async () => {
    const { code, enter } = await awaitingCode();
    assert.ok(!JSON.stringify(await server.sql('select value from verifications')).includes(code));
    assert.match((await enter(otherThan(code))).page, /not right/);
    assert.equal((await enter(code)).status, 200);
    assert.equal((await enter(code)).status, 422);
    assert.doesNotMatch(server.copies[0].output(), new RegExp(`\\b${code}\\b`));
  });

  it('lets a mailed code expire after ten minutes', async () => {
    const { code, enter } = await awaitingCode();
    await server.sql(`update verifications set expires_at = expires_at - interval '10 minutes'`);
    assert.match((await enter(code)).page, /has expired/);
  });

  it('gives up a code after five wrong tries', async () => {
    const { code, enter } = await awaitingCode();
    for (let tries = 0; tries < 5; tries++) await enter(otherThan(code));
    assert.match((await enter(code)).page, /too many times/);
  });

  it('sends one address five codes in 15 minutes, from whatever network', async () => {
    const email = newEmail();
    const ask = () => browserAt(server).send({ step: 'email', email });
    for (let sent = 0; sent < 5; sent++) await ask();
    const { status, headers, page } = await ask();
    assert.equal(status, 429);
    assert.ok(Number(headers.get('retry-after')) > 0);
    assert.match(page, /Try again in 15 minutes/);
    assert.equal(server.inbox.codesFor(email).length, 5);
    assert.ok(new Set(server.inbox.codesFor(email)).size > 1);

    await server.sql(`update rate_counts set expires_at = expires_at - interval '15 minutes'`);
    assert.equal((await ask()).status, 200);
  });

  it('sends one network 30 codes an hour, whatever it claims to be ahead of the proxy', async () => {
    const answers = await Promise.all(
      Array.from({ length: 31 }, (_, index) =>
        browserAt(server).send(
          { step: 'email', email: newEmail() },
          { 'x-forwarded-for': `198.51.100.${index}, 2001:db8:ffff::${index + 1}` },
        ),
      ),
    );
    assert.equal(answers.filter(({ status }) => status === 429).length, 1);
  });

  it('says so when the mail is refused', async () => {
    const { status, page } = await browserAt(server).send({
      step: 'email',
      email: 'wren@typo.invalid',
    });
    assert.equal(status, 502);
    assert.match(page, /value="wren@typo.invalid"[^]*could not send the email/);
  });

  it('comes back to the code page after the browser was closed to read the mail', async () => {
    const { browser, email } = await awaitingCode();
    assert.match((await browser.send()).page, new RegExp(`Check your email[^]*${email}`));
    assert.match((await browser.send({ step: 'restart' })).page, /Sign in to Pipday/);
  });

  it('remembers the browser for 30 days, in a cookie that scripts and other sites cannot use', async () => {
    const { email } = await signUp(server, { displayName: 'Wren' });
    const browser = browserAt(server);
    const [cookie] = (await browser.enterMailedCode(email)).headers.getSetCookie();
    assert.match(
      cookie,
      /^__Host-pipday-session=.*Max-Age=2592000.*HttpOnly; Secure; SameSite=Lax/,
    );

    await server.sql(`update sessions set expires_at = expires_at - interval '29 days'`);
    assert.match((await browser.send()).page, /Continue as Wren/);
    await server.sql(`update sessions set expires_at = expires_at - interval '25 hours'`);
    assert.match((await browser.send({ step: 'continue' })).page, /Sign in to Pipday/);
  });

  it('forgets the browser when the app signs out', async () => {
    const { browser, call } = await signUp(server);
    await call('POST', '/auth/sign-out');
    assert.equal((await call('GET', '/account')).status, 401);
    assert.match((await browser.send()).page, /Sign in to Pipday/);
  });

  it('refuses a form sent from another site', async () => {
    const { browser } = await signUp(server);
    for (const origin of ['https://elsewhere.invalid', 'null', '']) {
      assert.equal((await browser.send({ step: 'continue' }, { origin })).status, 403);
    }
  });

  it('keeps what was typed as text', async () => {
    const typed = '"><img src=x>';
    const { browser } = await signUp(server, { displayName: typed });
    for (const { page } of [
      await browser.send(),
      await browserAt(server).send({ step: 'email', email: typed }),
    ]) {
      assert.ok(page.includes('&#34;&#62;&#60;img src=x&#62;') && !page.includes(typed));
    }
  });
});
