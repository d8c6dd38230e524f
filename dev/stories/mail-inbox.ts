import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface MailInbox {
  url: string;
  /** The sign-in codes received so far, oldest first. */
  codesFor(address: string): string[];
  stop(): Promise<void>;
}

/** A real SMTP server that delivers nothing. Like any other, it refuses ".invalid" addresses. */
export async function startMailInbox(
  onCode?: (address: string, code: string) => void,
): Promise<MailInbox> {
  const codes = new Map<string, string[]>();
  const codesFor = (address: string): string[] => codes.get(address) ?? [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('.invalid') ? new Error('No such domain') : null),
    async onData(stream, { envelope }, done) {
      const code = /^Subject: (\d{6})/m.exec(await text(stream))?.[1] ?? '';
      for (const { address } of envelope.rcptTo) {
        codes.set(address, [...codesFor(address), code]);
        onCode?.(address, code);
      }
      done();
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    codesFor,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
